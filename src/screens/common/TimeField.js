import React, {createContext, useContext, useState} from 'react';
import Label from '../../components/Label';
import Tile from '../../components/Tile';
import useFormats from '../../hooks/useFormats';

/** Holds the time picker that the app was handed. */
export const TimePickerContext = createContext(null);

const TimeField = ({label, minute, onChange}) => {
  const TimePicker = useContext(TimePickerContext);
  const formats = useFormats();
  const [isPicking, setIsPicking] = useState(false);
  const time = formats.minute(minute);
  const confirm = picked => {
    setIsPicking(false);
    onChange(picked);
  };
  return (
    <>
      <Tile aria-label={`${label}, ${time}`} onPress={() => setIsPicking(true)}>
        <Label kind="detail" color="muted">
          {label}
        </Label>
        <Label kind="figure" isFigures>
          {time}
        </Label>
      </Tile>
      {isPicking && (
        <TimePicker
          title={label}
          minute={minute}
          uses24Hours={formats.uses24Hours}
          onConfirm={confirm}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
};

export default React.memo(TimeField);
