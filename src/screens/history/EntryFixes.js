import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useSelector} from 'react-redux';
import Group from '../../components/Group';
import LinkRow from '../../components/LinkRow';
import Row from '../../components/Row';
import {ACTION, MAX_KEYWORD_LENGTH} from '../../Constants';
import useAction from '../../hooks/useAction';
import {partsOf} from '../../rules/Parts';
import {setAppRules} from '../../store/edits/AppEdits';
import {selectRuleOf} from '../../store/phone/Apps';
import {PART_KINDS} from '../../wording/Parts';
import PartRow from '../parts/PartRow';

const suggestWord = ({messages, title, text}) =>
  Array.from(messages[messages.length - 1]?.sender || title || text || '')
    .slice(0, MAX_KEYWORD_LENGTH)
    .join('');

const EntryFixes = ({entry}) => {
  const {packageName, appLabel} = entry;
  const act = useAction();
  const navigation = useNavigation();
  const isPriority = useSelector(
    state => selectRuleOf(state, packageName).isPriority,
  );

  const makePriority = () =>
    act(setAppRules([packageName], {isPriority: true}), {
      toNotice: undo => ({text: `${appLabel} is now Priority`, undo}),
    });
  const allowWord = () =>
    navigation.navigate('KeywordEditor', {
      isPrivate: true,
      keyword: {
        text: suggestWord(entry),
        action: ACTION.ALLOW,
        packages: [packageName],
      },
    });

  return (
    <Group title="Should it have shown?">
      {partsOf(entry).map(part => (
        <PartRow
          key={part.kind}
          part={part}
          icon={PART_KINDS[part.kind].icon}
          title={`Rule for this ${PART_KINDS[part.kind].noun}`}
          detail={part.label}
        />
      ))}
      {isPriority ? (
        <Row
          icon="star"
          title="This app is Priority"
          detail="It always notifies"
        />
      ) : (
        <Row
          icon="star-outline"
          title="Make this app Priority"
          detail="All its notifications will show"
          onPress={makePriority}
        />
      )}
      <LinkRow
        icon="verified"
        title="Always allow…"
        detail="Let through a sender or a word"
        onPress={allowWord}
      />
    </Group>
  );
};

export default React.memo(EntryFixes);
