import React from 'react';
import {View} from 'react-native';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import {REASON} from '../../Constants';
import useFormats from '../../hooks/useFormats';
import useShadeQuery from '../../hooks/useShadeQuery';
import {groupBy} from '../../rules/Lists';
import {listHeld} from '../../store/edits/Previews';
import shared from '../../Styles';
import {formatNumber, listNames} from '../../wording/Counts';
import {REASONS} from '../../wording/Rules';
import {describeReturn} from '../../wording/Verdicts';

const HELD = listHeld();
const SHOWN_TIMES = 3;

const HeldLine = ({color}) => {
  const formats = useFormats();
  const {data: held = []} = useShadeQuery(HELD);
  const batches = Array.from(groupBy(held, each => each.returnsAt));
  const times = batches
    .slice(0, SHOWN_TIMES)
    .map(
      ([at, list]) =>
        `${batches.length > 1 ? `${list.length} ` : ''}${describeReturn(at, formats)}`,
    )
    .concat(batches.length > SHOWN_TIMES ? 'the rest later' : []);
  return (
    held.length > 0 && (
      <View style={shared.row}>
        <Icon name={REASONS[REASON.HELD].icon} size={20} color={color} />
        <Label kind="label" color={color} style={shared.fill}>
          {formatNumber(held.length)} held, coming {listNames(times, Infinity)}
        </Label>
      </View>
    )
  );
};

export default React.memo(HeldLine);
