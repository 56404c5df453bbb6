import React, {useState} from 'react';
import {View} from 'react-native';
import Group from '../../components/Group';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import useShadeQuery from '../../hooks/useShadeQuery';
import {loadShowing} from '../../store/phone/Showing';
import shared from '../../Styles';
import {formatNumber} from '../../wording/Counts';
import MoveButton from '../common/MoveButton';
import PartDialog from '../parts/PartDialog';
import AppModeDialog from './AppModeDialog';
import ShowingRow from './ShowingRow';

const SHOWING = loadShowing();
const STEP = 4;

const ShowingNow = () => {
  const {data: rows = []} = useShadeQuery(SHOWING);
  const [limit, setLimit] = useState(STEP);
  const [chosen, setChosen] = useState(null);
  const close = () => setChosen(null);
  const rest = rows.length - limit;
  return (
    <>
      {rows.length > 0 && (
        <View style={shared.stack}>
          <Group title="Showing now" note="Tap one to give it a rule.">
            {rows.slice(0, limit).map(({id, ...row}) => (
              <ShowingRow key={id} {...row} onPress={() => setChosen(row)} />
            ))}
            {rest > 0 && (
              <Row
                title={`${formatNumber(rest)} more`}
                trailing={<Icon name="expand-more" size={20} />}
                onPress={() => setLimit(limit + 4 * STEP)}
              />
            )}
          </Group>
          <MoveButton />
        </View>
      )}
      {chosen?.part && <PartDialog part={chosen.part} onClose={close} />}
      {chosen && !chosen.part && <AppModeDialog {...chosen} onClose={close} />}
    </>
  );
};

export default React.memo(ShowingNow);
