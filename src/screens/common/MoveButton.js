import React, {useMemo} from 'react';
import Button from '../../components/Button';
import useAction from '../../hooks/useAction';
import useShadeQuery from '../../hooks/useShadeQuery';
import {countMovable, moveToHistory} from '../../store/phone/Showing';
import {formatNumber, plural} from '../../wording/Counts';

/** Offers to hide what still shows against the rules, in one app or in all. */
const MoveButton = ({packageName}) => {
  const act = useAction();
  const {data: count} = useShadeQuery(
    useMemo(() => countMovable(packageName), [packageName]),
  );
  const move = () =>
    act(moveToHistory(packageName), {
      toNotice: moved => ({
        text:
          moved > 0
            ? `${plural(moved, 'notification')} taken from the shade`
            : 'Nothing could be taken from the shade',
      }),
    });
  return (
    count > 0 && (
      <Button
        tone="soft"
        icon="move-to-inbox"
        label={`Move ${formatNumber(count)} now showing to History`}
        onPress={move}
      />
    )
  );
};

export default React.memo(MoveButton);
