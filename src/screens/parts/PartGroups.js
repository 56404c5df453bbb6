import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useSelector} from 'react-redux';
import Group from '../../components/Group';
import LinkRow from '../../components/LinkRow';
import {unique} from '../../rules/Lists';
import {findChoice, keyOfPart} from '../../rules/Parts';
import {selectParts} from '../../store/Selectors';
import {formatNumber} from '../../wording/Counts';
import {PART_KINDS} from '../../wording/Parts';
import PartRow from './PartRow';

const SHOWN = 3;

/** An app's parts by kind: a few of each, those with a choice first, and a way to the rest. */
const PartGroups = ({packageName, parts, isPriority}) => {
  const navigation = useNavigation();
  const choices = useSelector(selectParts);
  return Object.entries(PART_KINDS).map(([kind, {title}]) => {
    const all = parts.filter(part => part.kind === kind);
    const first = unique([
      ...all.filter(part => findChoice(choices, part)),
      ...all,
    ]).slice(0, all.length > SHOWN + 1 ? SHOWN : undefined);
    return (
      all.length > 0 && (
        <Group
          key={kind}
          title={title}
          note={isPriority && 'No effect while the app is Priority.'}>
          {all
            .filter(part => first.includes(part))
            .map(part => (
              <PartRow key={keyOfPart(part)} part={part} />
            ))}
          {first.length < all.length && (
            <LinkRow
              title={`All ${formatNumber(all.length)} ${title.toLowerCase()}`}
              onPress={() => navigation.push('Parts', {packageName, kind})}
            />
          )}
        </Group>
      )
    );
  });
};

export default React.memo(PartGroups);
