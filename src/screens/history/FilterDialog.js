import React from 'react';
import ChoiceDialog from '../../components/ChoiceDialog';
import useQuery from '../../hooks/useQuery';
import {loadAppTotals} from '../../store/history/Queries';
import {countOfEntries} from '../../wording/Counts';
import {optionsOf, REASONS} from '../../wording/Rules';
import AppListDialog from '../common/AppListDialog';
import {ALL_APPS, ALL_REASONS} from './EntryFilters';

const TOTALS = loadAppTotals();
const REASON_OPTIONS = [
  {value: null, label: ALL_REASONS, icon: 'history'},
  ...optionsOf(REASONS),
];

const FilterDialog = ({kind, app, reason, reasons, onChange, onClose}) => {
  const {data: totals = []} = useQuery(kind === 'app' ? TOTALS : null);
  const chooseApp = packageName => {
    onClose();
    onChange({app: totals.find(total => total.packageName === packageName)});
  };
  return kind === 'app' ? (
    <AppListDialog
      title="Filter by app"
      apps={totals.map(total => ({
        ...total,
        detail: countOfEntries(total.count),
      }))}
      isChosen={packageName => packageName === app?.packageName}
      onChoose={chooseApp}
      action={{label: ALL_APPS, onPress: chooseApp}}
      onClose={onClose}
    />
  ) : (
    <ChoiceDialog
      title="Filter by reason"
      options={REASON_OPTIONS.filter(
        ({value}) => !value || !reasons || reasons.includes(value),
      )}
      value={reason}
      onChoose={value => onChange({reason: value})}
      onClose={onClose}
    />
  );
};

export default React.memo(FilterDialog);
