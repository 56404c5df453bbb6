import React from 'react';
import {DAY, HOUR, MINUTE} from '../../src/Constants';
import {fromLocal} from '../../src/rules/LocalTime';
import {Buttons, Card, Form, Labelled, Switch} from './Controls';

const ZONES = [
  'UTC',
  'Europe/London',
  'America/New_York',
  'Asia/Kolkata',
  'Asia/Tokyo',
];

const advance = time => phone => phone.setTime(phone.clock.now() + time);
const JUMPS = {
  '+5 min': advance(5 * MINUTE),
  '+25 min': advance(25 * MINUTE),
  '+1 hour': advance(HOUR),
  '+1 day': advance(DAY),
  '+8 days': advance(8 * DAY),
};

const ClockCard = ({phone, play, time}) => {
  const {state, clock} = phone;
  const setClock = ({local}) => {
    const wall = Date.parse(`${local}Z`);
    play(() =>
      phone.setTime(
        fromLocal(
          Math.floor(wall / DAY),
          (wall % DAY) / MINUTE,
          clock.utcOffset,
        ),
      ),
    );
  };
  return (
    <Card title="Clock">
      <p>{time}</p>
      <Buttons actions={JUMPS} play={play} />
      <Form onSubmit={setClock}>
        <div className="line">
          <Labelled label="Date and time">
            <input
              name="local"
              type="datetime-local"
              min="2000-01-01T00:00"
              required
            />
          </Labelled>
          <button>Set clock</button>
        </div>
      </Form>
      <Labelled label="Time zone">
        <select
          value={state.zone}
          onChange={event => play(() => phone.setZone(event.target.value))}>
          {[...new Set([state.zone, ...ZONES])].sort().map(zone => (
            <option key={zone}>{zone}</option>
          ))}
        </select>
      </Labelled>
      <Switch
        label="24-hour clock"
        isOn={state.uses24Hours}
        onChange={isOn => play(() => phone.setUses24Hours(isOn))}
      />
    </Card>
  );
};

export default ClockCard;
