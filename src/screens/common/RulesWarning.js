import React, {useState} from 'react';
import {useSelector} from 'react-redux';
import Banner from '../../components/Banner';
import MessageDialog from '../../components/MessageDialog';
import {STORAGE} from '../../Constants';
import useAction from '../../hooks/useAction';
import {startOver} from '../../store/edits/Sessions';
import {openApp} from '../../store/phone/Lifecycle';
import {selectStorage} from '../../store/Selectors';
import {listNames} from '../../wording/Counts';

const PART_NAMES = {
  settings: 'settings',
  appRules: 'app rules',
  parts: 'rules for chats and categories',
  schedules: 'schedules',
  keywords: 'keywords',
  focus: 'Focus session',
  pause: 'pause',
};

const RulesWarning = () => {
  const act = useAction();
  const storage = useSelector(selectStorage);
  const unreadable = useSelector(state => state.status.unreadable);
  const [isAsking, setIsAsking] = useState(false);
  const retry = {label: 'Try again', onPress: () => act(openApp())};
  const reset = {label: 'Start over', onPress: () => setIsAsking(true)};

  if (storage === STORAGE.NEWER) {
    return (
      <Banner
        title="Your data is from a newer Feltbell"
        text="Nothing is hidden or changed until you update the app."
      />
    );
  }
  if (storage === STORAGE.UNREADABLE) {
    const parts = listNames(
      unreadable.map(name => PART_NAMES[name]),
      Infinity,
    );
    return (
      <>
        <Banner
          title="Your rules could not be read"
          text="Nothing is being hidden, and what is stored has been left as it is."
          actions={parts ? [reset, retry] : [retry]}
        />
        {isAsking && (
          <MessageDialog
            isDestructive
            title="Start over?"
            message={`This erases only what cannot be read: your ${parts}. History and everything else are kept.`}
            confirmLabel="Start over"
            onConfirm={() => act(startOver())}
            onClose={() => setIsAsking(false)}
          />
        )}
      </>
    );
  }
  return null;
};

export default React.memo(RulesWarning);
