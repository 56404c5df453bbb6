import React from 'react';
import {Card} from './Controls';

const SHOWN = 30;

const ShadeCard = ({phone, play}) => {
  const {apps, shade, snoozed, reminder, tile} = phone.state;
  const iconOf = ({packageName}) =>
    apps.find(app => app.packageName === packageName)?.icon;
  return (
    <Card title="Shade">
      <div className="line">
        <button
          type="button"
          aria-pressed={tile.isRunning}
          onClick={() => play(phone.tapTile)}>
          Focus tile: {tile.isRunning ? 'on' : 'off'}
        </button>
      </div>
      <ul className="shade">
        {reminder.isShowing && (
          <li>
            <img alt="" src="mark.svg" />
            <div>
              <small>Feltbell</small>Focus has ended
            </div>
            <button type="button" onClick={() => play(phone.tapReminder)}>
              Open reminder
            </button>
          </li>
        )}
        {[...shade.values()]
          .slice(-SHOWN)
          .reverse()
          .map(event => (
            <li key={event.key}>
              {iconOf(event) && (
                <img alt="" src={`data:image/png;base64,${iconOf(event)}`} />
              )}
              <div>
                <small>
                  {[event.appLabel, event.title].filter(Boolean).join(' · ')}
                </small>
                {event.text ?? event.bigText ?? event.lines.join(', ')}
              </div>
              <button
                type="button"
                onClick={() => play(() => phone.dismiss(event.key))}>
                {event.isOngoing ? 'End' : 'Swipe'}
              </button>
            </li>
          ))}
      </ul>
      <p>
        {shade.size} showing · {snoozed.size} snoozed · Sounds{' '}
        {phone.isMuted() ? 'muted' : 'on'}
      </p>
    </Card>
  );
};

export default ShadeCard;
