import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useSelector} from 'react-redux';
import Group from '../../components/Group';
import LinkRow from '../../components/LinkRow';
import Medallion from '../../components/Medallion';
import Row from '../../components/Row';
import {REASON} from '../../Constants';
import useFormats from '../../hooks/useFormats';
import useShadeQuery from '../../hooks/useShadeQuery';
import {listHeld} from '../../store/edits/Previews';
import {selectKeywords, selectSchedules} from '../../store/Selectors';
import {listFacts} from '../../wording/Entries';
import {REASONS} from '../../wording/Rules';
import {ENTRY_ACCOUNTS} from '../../wording/Verdicts';

const HELD = listHeld();
const NAMED_RULES = [REASON.KEYWORD, REASON.QUIET_HOURS];

/** Why an entry was hidden, with a link to that rule while it exists. */
const EntryReason = ({entry}) => {
  const {packageName, appLabel: label, ruleId} = entry;
  const navigation = useNavigation();
  const formats = useFormats();
  const held = useShadeQuery(HELD).data?.find(
    ({key, heldAt}) =>
      key === entry.notificationKey && heldAt <= entry.hiddenAt,
  );
  const isRule = ({id}) => id === ruleId;
  const keyword = useSelector(selectKeywords).find(isRule);
  const schedule = useSelector(selectSchedules).find(isRule);
  const route =
    (keyword && ['KeywordEditor', {keyword}]) ||
    (schedule && ['ScheduleEditor', {schedule}]) ||
    (!NAMED_RULES.includes(entry.reason) && ['AppRule', {packageName, label}]);

  const {icon, tone, label: kind} = REASONS[entry.reason];
  const reason = {
    leading: <Medallion icon={icon} tone={tone} />,
    title: entry.reasonDetail ? `${kind} “${entry.reasonDetail}”` : kind,
  };
  return (
    <Group title="Why it was hidden">
      {route ? (
        <LinkRow
          {...reason}
          detail={ENTRY_ACCOUNTS[entry.reason](entry)}
          onPress={() => navigation.push(...route)}
        />
      ) : (
        <Row {...reason} detail="That rule has since been deleted." />
      )}
      {listFacts(entry, held, formats).map(fact => (
        <Row key={fact.icon} {...fact} />
      ))}
    </Group>
  );
};

export default React.memo(EntryReason);
