import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import EmptyState from '../../components/EmptyState';
import Group from '../../components/Group';
import Icon from '../../components/Icon';
import LinkRow from '../../components/LinkRow';
import List from '../../components/List';
import Row from '../../components/Row';
import Section from '../../components/Section';
import {MAX_LOG_LINES} from '../../Constants';
import useAction from '../../hooks/useAction';
import useFormats from '../../hooks/useFormats';
import {openBatterySettings} from '../../store/phone/Phone';
import {selectLog} from '../../store/Selectors';
import shared from '../../Styles';
import {plural} from '../../wording/Counts';
import {LOG_LINES} from '../../wording/Log';
import Screen from '../common/Screen';
import AccessRow from './AccessRow';

const DiagnosticsScreen = () => {
  const act = useAction();
  const formats = useFormats();
  const log = useSelector(selectLog);

  const renderLine = ({item: {type, at, count}}) => {
    const {label, icon, color} = LOG_LINES[type];
    return (
      <Row
        color="surface"
        leading={<Icon name={icon} color={color} />}
        title={count > 1 ? `${label} (${plural(count, 'time')})` : label}
        detail={formats.exact(at)}
      />
    );
  };

  return (
    <Screen title="Diagnostics">
      <List
        data={log}
        renderItem={renderLine}
        style={shared.gutter}
        ListHeaderComponent={
          <View style={styles.header}>
            <Group
              title="If filtering stops"
              note="If Home says “Not connected” and Reconnect does not help, switch notification access off and on again.">
              <LinkRow
                leavesApp
                icon="battery-alert"
                title="Battery restrictions"
                detail="Some phones stop apps to save power. Set Feltbell to Unrestricted or Not optimised, and allow Autostart if your phone has it."
                onPress={() => act(openBatterySettings())}
              />
              <AccessRow />
            </Group>
            <Section
              title="Log"
              note={`The last ${MAX_LOG_LINES} events. It never holds what a notification said.`}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="check"
            title="Nothing to report"
            text="Connections and faults will be listed here."
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({header: {gap: 20}});

export default DiagnosticsScreen;
