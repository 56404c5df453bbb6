import React, {useState} from 'react';
import {useSelector} from 'react-redux';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import ChoiceDialog from '../../components/ChoiceDialog';
import useAction from '../../hooks/useAction';
import {setAppRules, setModes} from '../../store/edits/AppEdits';
import {selectAppsByPackage} from '../../store/phone/Apps';
import shared from '../../Styles';
import {plural} from '../../wording/Counts';
import {MODES, nameApps, optionsOf} from '../../wording/Rules';

const CHANGES = [
  {field: 'mode', title: 'Set mode', icon: 'tune', options: optionsOf(MODES)},
  {
    field: 'isPriority',
    title: 'Set Priority',
    icon: 'star-outline',
    options: [
      {
        value: true,
        label: 'Make Priority',
        detail: 'Always notifies, whatever its mode',
      },
      {
        value: false,
        label: 'Remove Priority',
        detail: 'Follows its mode again',
      },
    ],
  },
];

const BulkActions = ({packageNames, onDone}) => {
  const act = useAction();
  const [change, setChange] = useState(null);
  const apps = useSelector(selectAppsByPackage);
  const toNotice = ({count, skipped = [], undo}) => ({
    text:
      `${plural(count, 'app')} changed` +
      (skipped.length > 0
        ? `. Priority wins over a mode, so not ${nameApps(skipped, apps)}.`
        : ''),
    undo,
  });
  const apply = async value => {
    const isDone = await (change.field === 'mode'
      ? act(setModes(packageNames, value), {toNotice})
      : act(setAppRules(packageNames, {isPriority: value}), {
          toNotice: undo => toNotice({count: packageNames.length, undo}),
        }));
    return isDone && onDone();
  };
  return (
    <ActionBar>
      {CHANGES.map(each => (
        <Button
          key={each.field}
          tone="soft"
          icon={each.icon}
          label={each.title}
          disabled={packageNames.length === 0}
          onPress={() => setChange(each)}
          style={shared.grow}
        />
      ))}
      {change && (
        <ChoiceDialog
          title={change.title}
          options={change.options}
          onChoose={apply}
          onClose={() => setChange(null)}
        />
      )}
    </ActionBar>
  );
};

export default React.memo(BulkActions);
