import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useSelector} from 'react-redux';
import StatePanel from '../../components/StatePanel';
import {DAY, LISTENER} from '../../Constants';
import useAction from '../../hooks/useAction';
import useClock from '../../hooks/useClock';
import useFormats from '../../hooks/useFormats';
import useQuietSpells from '../../hooks/useQuietSpells';
import useSession from '../../hooks/useSession';
import {resumeFiltering, stopFocus} from '../../store/edits/Sessions';
import {
  selectFocus,
  selectIsReady,
  selectListener,
  selectPause,
  selectSettings,
} from '../../store/Selectors';
import {TONES} from '../../Styles';
import {describeFocus, describeQuiet} from '../../wording/Status';
import FocusHeadline from './FocusHeadline';
import HeldLine from './HeldLine';
import StateFooter from './StateFooter';

const NORMAL = {
  tone: 'soft',
  icon: 'notifications-none',
  headline: 'Normal',
  text: 'Notifications show, unless one of your rules hides them.',
};
const STOPPED = {
  tone: 'plain',
  icon: 'do-not-disturb-off',
  headline: 'Not filtering',
  text: 'Every notification shows for now.',
};

const StateCard = () => {
  const act = useAction();
  const navigation = useNavigation();
  const clock = useClock();
  const formats = useFormats();
  const listener = useSelector(selectListener);
  const isReady = useSelector(selectIsReady);
  const settings = useSelector(selectSettings);
  const focus = useSession(selectFocus);
  const pause = useSession(selectPause);
  const quiet = useQuietSpells();

  const until = instant =>
    instant === null
      ? 'all week'
      : `until ${instant - clock.now() < DAY ? formats.time(instant) : formats.moment(instant)}`;

  const describe = () => {
    if (listener !== LISTENER.WORKING || !isReady) {
      return STOPPED;
    }
    if (pause) {
      const headline = `Filtering paused ${pause.endsAt ? until(pause.endsAt) : 'until you resume'}`;
      return {
        tone: 'sand',
        icon: 'pause-circle-outline',
        headline,
        text: STOPPED.text,
      };
    }
    if (focus) {
      const headline = focus.endsAt ? (
        <FocusHeadline focus={focus} />
      ) : (
        'Focus active – until stopped'
      );
      return {
        tone: 'teal',
        icon: 'timelapse',
        headline,
        text: describeFocus(settings),
      };
    }
    if (quiet.length > 0) {
      return {tone: 'blue', icon: 'bedtime', ...describeQuiet(quiet, until)};
    }
    return NORMAL;
  };

  const actions = [
    pause && {
      label: 'Resume',
      icon: 'play-arrow',
      tone: 'primary',
      onPress: () => act(resumeFiltering()),
    },
    focus && {
      label: 'Stop Focus',
      icon: 'stop',
      tone: 'primary',
      onPress: () => act(stopFocus()),
    },
    focus && {
      label: 'Show countdown',
      onPress: () => navigation.navigate('Focus'),
    },
  ].filter(Boolean);

  const state = describe();
  return (
    <StatePanel {...state} actions={actions}>
      <HeldLine color={TONES[state.tone].ink} />
      <StateFooter color={TONES[state.tone].ink} />
    </StatePanel>
  );
};

export default React.memo(StateCard);
