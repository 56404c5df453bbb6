import React, {useCallback, useEffect, useReducer, useState} from 'react';
import {AWKWARD_PRESETS} from '../samples/Presets';
import ChatCard from './ChatCard';
import ClockCard from './ClockCard';
import {Buttons, Card} from './Controls';
import FaultsCard from './FaultsCard';
import PhoneCard from './PhoneCard';
import PostCard from './PostCard';
import ShadeCard from './ShadeCard';
import SystemScreen from './SystemScreen';
import UnlockPrompt from './UnlockPrompt';

const showTime = ({clock, state}) =>
  new Date(clock.now()).toLocaleString('en-GB', {
    timeZone: state.zone,
    hourCycle: state.uses24Hours ? 'h23' : 'h12',
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });

/** All of the page but the app: the frame, system screens and the panel. */
const Android = ({phone}) => {
  const [, redraw] = useReducer(count => count + 1, 0);
  const [running, setRunning] = useState(0);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const timer = setInterval(() => {
      phone.tick();
      redraw();
    }, 1000);
    const unwatch = phone.watch(
      call => call.startsWith('database.') || redraw(),
    );
    return () => {
      clearInterval(timer);
      unwatch();
    };
  }, [phone]);

  const play = useCallback(
    async action => {
      setRunning(count => count + 1);
      try {
        await action(phone);
        await phone.settle();
        phone.saveSoon();
      } finally {
        setRunning(count => count - 1);
      }
    },
    [phone],
  );
  const props = {phone, play};

  return (
    <>
      <div className="frame" aria-hidden>
        <span>{showTime(phone)}</span>
        <span>{phone.isMuted() && 'Muted'}</span>
      </div>
      {phone.state.opened && <SystemScreen {...props} />}
      {phone.prompt.answer && <UnlockPrompt {...props} />}
      <button
        type="button"
        className="handle"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}>
        {isOpen ? 'Back to the app' : 'Simulator'}
      </button>
      <aside
        className={isOpen ? 'panel open' : 'panel'}
        aria-label="Simulated phone"
        aria-busy={running > 0}>
        <h1>Simulated phone</h1>
        <p>The app is the real Feltbell. This panel plays Android.</p>
        <div className="cards">
          <ShadeCard {...props} />
          <ChatCard {...props} />
          <PostCard {...props} />
          <Card title="Awkward notifications">
            <Buttons actions={AWKWARD_PRESETS} play={play} />
          </Card>
          <PhoneCard {...props} />
          <ClockCard {...props} time={showTime(phone)} />
          <FaultsCard {...props} />
        </div>
      </aside>
    </>
  );
};

export default Android;
