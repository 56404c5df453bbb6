import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import ChoiceDialog from '../../components/ChoiceDialog';
import useAction from '../../hooks/useAction';
import {setAppRules} from '../../store/edits/RuleEdits';
import shared from '../../Styles';
import {plural} from '../../wording/Counts';
import {MODES, optionsOf} from '../../wording/Rules';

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
  const apply = async value => {
    const text = `${plural(packageNames.length, 'app')} changed`;
    const edit = setAppRules(packageNames, {[change.field]: value});
    if (await act(edit, {toNotice: undo => ({text, undo})})) {
      onDone();
    }
  };
  return (
    <View style={[shared.column, shared.wrap, styles.bar]}>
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
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {paddingHorizontal: 16, paddingVertical: 8},
});

export default React.memo(BulkActions);
