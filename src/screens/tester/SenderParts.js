import React, {useState} from 'react';
import ChoiceDialog from '../../components/ChoiceDialog';
import LinkRow from '../../components/LinkRow';
import useParts from '../../hooks/useParts';
import {keyOfPart} from '../../rules/Parts';
import {PART_KINDS} from '../../wording/Parts';

const NONE = {value: null, label: 'None'};

/** A row for each kind of part that the app has. `chosen` has a part for each kind. */
const SenderParts = ({packageName, chosen, onChange}) => {
  const parts = useParts(packageName);
  const [choosing, setChoosing] = useState(null);
  const options = parts
    .filter(({kind}) => kind === choosing)
    .map(part => ({value: keyOfPart(part), label: part.label}));
  return (
    <>
      {Object.entries(PART_KINDS)
        .filter(([kind]) => parts.some(part => part.kind === kind))
        .map(([kind, {icon, noun}]) => (
          <LinkRow
            key={kind}
            icon={icon}
            title={chosen[kind]?.label ?? `Choose a ${noun}`}
            onPress={() => setChoosing(kind)}
          />
        ))}
      {choosing && (
        <ChoiceDialog
          title={PART_KINDS[choosing].title}
          options={[NONE, ...options]}
          value={chosen[choosing] ? keyOfPart(chosen[choosing]) : null}
          onChoose={key =>
            onChange({
              ...chosen,
              [choosing]: parts.find(part => keyOfPart(part) === key),
            })
          }
          onClose={() => setChoosing(null)}
        />
      )}
    </>
  );
};

export default React.memo(SenderParts);
