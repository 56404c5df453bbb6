import React, {useEffect, useRef} from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {MINUTE} from '../Constants';

// The picker works in UTC, where no time of day is skipped or repeated and
// where Android and Hermes agree after a change of time zone.
const TimePicker = ({title, minute, uses24Hours, onConfirm, onCancel}) => {
  // The library keeps the callbacks that it was opened with.
  const latest = useRef();
  useEffect(() => {
    latest.current = {onConfirm, onCancel};
  });
  const cancel = () => latest.current.onCancel();

  return (
    <DateTimePickerModal
      isVisible
      mode="time"
      design="material"
      title={title}
      timeZoneName="UTC"
      date={new Date(minute * MINUTE)}
      is24Hour={uses24Hours}
      onConfirm={date =>
        latest.current.onConfirm(date.getUTCHours() * 60 + date.getUTCMinutes())
      }
      onCancel={cancel}
      onError={cancel}
    />
  );
};

export default React.memo(TimePicker);
