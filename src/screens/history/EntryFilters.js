import React, {useState} from 'react';
import {View} from 'react-native';
import Chip from '../../components/Chip';
import ChoiceDialog from '../../components/ChoiceDialog';
import SearchBox from '../../components/SearchBox';
import useQuery from '../../hooks/useQuery';
import {loadAppTotals} from '../../store/Queries';
import shared from '../../Styles';
import {countOfEntries} from '../../wording/Counts';
import {optionsOf, REASONS} from '../../wording/Rules';
import AppListDialog from '../common/AppListDialog';

const TOTALS = loadAppTotals();
const ALL_APPS = 'All apps';
const ALL_REASONS = 'All reasons';
const REASON_OPTIONS = [
  {value: null, label: ALL_REASONS, icon: 'history'},
  ...optionsOf(REASONS),
];

const EntryFilters = ({search, app, reason, onChange}) => {
  const [dialog, setDialog] = useState(null);
  const {data: totals = []} = useQuery(dialog === 'app' ? TOTALS : null);
  const appLabel = app?.label ?? ALL_APPS;
  const reasonLabel = REASONS[reason]?.label ?? ALL_REASONS;
  const close = () => setDialog(null);
  const chooseApp = packageName => {
    close();
    onChange({app: totals.find(total => total.packageName === packageName)});
  };
  return (
    <View style={shared.listHeader}>
      <SearchBox
        label="Search History"
        value={search}
        onChange={text => onChange({search: text})}
      />
      <View style={shared.chips}>
        <Chip
          opensList
          label={appLabel}
          aria-label={`Filter by app: ${appLabel}`}
          isSelected={Boolean(app)}
          onPress={() => setDialog('app')}
        />
        <Chip
          opensList
          label={reasonLabel}
          aria-label={`Filter by reason: ${reasonLabel}`}
          isSelected={Boolean(reason)}
          onPress={() => setDialog('reason')}
        />
      </View>
      {dialog === 'app' && (
        <AppListDialog
          title="Filter by app"
          apps={totals.map(total => ({
            ...total,
            detail: countOfEntries(total.count),
          }))}
          isChosen={packageName => packageName === app?.packageName}
          onChoose={chooseApp}
          action={{label: ALL_APPS, onPress: chooseApp}}
          onClose={close}
        />
      )}
      {dialog === 'reason' && (
        <ChoiceDialog
          title="Filter by reason"
          options={REASON_OPTIONS}
          value={reason}
          onChoose={value => onChange({reason: value})}
          onClose={close}
        />
      )}
    </View>
  );
};

export default React.memo(EntryFilters);
