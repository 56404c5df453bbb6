import React, {useState} from 'react';
import ChipsRow from '../../components/ChipsRow';
import MessageDialog from '../../components/MessageDialog';
import useAction from '../../hooks/useAction';
import {isShorter} from '../../rules/Retention';
import {changeSettings} from '../../store/edits/Settings';
import {countExpiring} from '../../store/history/Queries';
import {countOfEntries} from '../../wording/Counts';
import {optionsOf, RETENTIONS, SETTING_LABELS} from '../../wording/Rules';

const OPTIONS = optionsOf(RETENTIONS);

const RetentionRow = ({value}) => {
  const act = useAction();
  const [shorter, setShorter] = useState(null);
  const apply = retention =>
    act(changeSettings({retention}), {
      toNotice: count =>
        count > 0 && {text: `${countOfEntries(count)} deleted`},
    });
  const ask = retention =>
    act(async dispatch =>
      setShorter({retention, count: await dispatch(countExpiring(retention))}),
    );
  const choose = retention =>
    isShorter(retention, value) ? ask(retention) : apply(retention);
  return (
    <>
      <ChipsRow
        label={SETTING_LABELS.retention}
        options={OPTIONS}
        value={value}
        onChange={choose}
      />
      {shorter && (
        <MessageDialog
          isDestructive={shorter.count > 0}
          title={`Keep history for ${RETENTIONS[shorter.retention].label}?`}
          message={
            shorter.count > 0
              ? `${countOfEntries(shorter.count)} older than that will be deleted now. It cannot be undone.`
              : 'No entry is that old yet. Each will be deleted once it is.'
          }
          confirmLabel={shorter.count > 0 ? 'Delete and change' : 'Change'}
          onConfirm={() => apply(shorter.retention)}
          onClose={() => setShorter(null)}
        />
      )}
    </>
  );
};

export default React.memo(RetentionRow);
