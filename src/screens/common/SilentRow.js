import React, {useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import ChoiceDialog from '../../components/ChoiceDialog';
import Group from '../../components/Group';
import LinkRow from '../../components/LinkRow';
import useAction from '../../hooks/useAction';
import {
  openSilentSetting,
  selectHasExceptions,
} from '../../store/phone/Silencing';
import {SOUND_NOTE} from '../../wording/Parts';

const adviceFor = (state, target) =>
  selectHasExceptions(state, target)
    ? 'It has exceptions: silence only its noisy chats or categories.'
    : 'Silent holds at all hours.';

/** Links to Android's Silent setting for what a rule hides: `{packageName, part, label}` each. */
const SilentRow = ({targets}) => {
  const act = useAction();
  const [isChoosing, setIsChoosing] = useState(false);
  const advice = useSelector(
    state => targets.map(target => adviceFor(state, target)),
    shallowEqual,
  );
  const open = target => act(openSilentSetting(target));
  const isOne = targets.length === 1;
  return (
    targets.length > 0 && (
      <Group note={isOne && advice[0]}>
        <LinkRow
          leavesApp
          icon="volume-off"
          title="Sound settings in Android"
          detail={SOUND_NOTE}
          onPress={() => (isOne ? open(targets[0]) : setIsChoosing(true))}
        />
        {isChoosing && (
          <ChoiceDialog
            title="Sound settings for"
            options={targets.map((value, i) => ({
              value,
              label: value.label,
              detail: advice[i],
            }))}
            onChoose={open}
            onClose={() => setIsChoosing(false)}
          />
        )}
      </Group>
    )
  );
};

export default React.memo(SilentRow);
