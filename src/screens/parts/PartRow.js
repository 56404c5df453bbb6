import React, {useState} from 'react';
import {useSelector} from 'react-redux';
import Badge from '../../components/Badge';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import {selectModeOfPart, selectWiderChoice} from '../../store/RuleViews';
import {joinNotes} from '../../wording/Counts';
import {nameFollowed, PART_MODES} from '../../wording/Parts';
import PartDialog from './PartDialog';

/** A part and its choice, which a tap changes. */
const PartRow = ({part, ...row}) => {
  const [isChoosing, setIsChoosing] = useState(false);
  const mode = useSelector(state => selectModeOfPart(state, part));
  const wider = useSelector(state => selectWiderChoice(state, part));
  const badge = PART_MODES[mode ?? wider?.mode]?.badge;
  return (
    <>
      <Row
        title={part.label}
        detail={joinNotes(
          part.profile && 'Work',
          !mode && `Follows ${nameFollowed(wider)}`,
        )}
        trailing={
          badge ? <Badge {...badge} /> : <Icon name="chevron-right" size={20} />
        }
        onPress={() => setIsChoosing(true)}
        {...row}
      />
      {isChoosing && (
        <PartDialog part={part} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
};

export default React.memo(PartRow);
