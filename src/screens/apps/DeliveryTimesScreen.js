import React, {useContext, useState} from 'react';
import {useSelector} from 'react-redux';
import Group from '../../components/Group';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Surface from '../../components/Surface';
import {MAX_DELIVERY_TIMES} from '../../Constants';
import useAction from '../../hooks/useAction';
import useFormats from '../../hooks/useFormats';
import {changeSettings} from '../../store/edits/Settings';
import {selectSettings} from '../../store/Selectors';
import shared from '../../Styles';
import Screen from '../common/Screen';
import {TimePickerContext} from '../common/TimeField';

const NOON = 720;

const DeliveryTimesScreen = () => {
  const act = useAction();
  const formats = useFormats();
  const TimePicker = useContext(TimePickerContext);
  const {deliveryTimes} = useSelector(selectSettings);
  const [picking, setPicking] = useState(null);

  const replace = (old, ...minutes) => {
    setPicking(null);
    act(
      changeSettings({
        deliveryTimes: [
          ...deliveryTimes.filter(minute => minute !== old),
          ...minutes,
        ],
      }),
    );
  };

  return (
    <Screen title="Delivery times">
      <Page>
        <Group
          note={`Up to ${MAX_DELIVERY_TIMES}, for every app that delivers at set times. What is already held keeps its time.`}>
          {deliveryTimes.map(minute => (
            <Surface key={minute} style={shared.row}>
              <Row
                icon="schedule"
                title={formats.minute(minute)}
                onPress={() => setPicking({minute})}
                style={shared.fill}
              />
              <IconButton
                icon="delete-outline"
                label={`Delete ${formats.minute(minute)}`}
                disabled={deliveryTimes.length === 1}
                onPress={() => replace(minute)}
              />
            </Surface>
          ))}
          {deliveryTimes.length < MAX_DELIVERY_TIMES && (
            <Row icon="add" title="Add a time" onPress={() => setPicking({})} />
          )}
        </Group>
      </Page>
      {picking && (
        <TimePicker
          title="Delivery time"
          minute={picking.minute ?? NOON}
          uses24Hours={formats.uses24Hours}
          onConfirm={minute => replace(picking.minute, minute)}
          onCancel={() => setPicking(null)}
        />
      )}
    </Screen>
  );
};

export default DeliveryTimesScreen;
