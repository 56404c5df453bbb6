import React, {useState} from 'react';
import Dialog from '../src/components/Dialog';
import DialogTitle from '../src/components/DialogTitle';
import {FONTS, PALETTES, usePalette} from '../src/Styles';

const BOX = {
  margin: '0 24px',
  padding: 16,
  border: 0,
  borderRadius: 16,
  font: `32px ${FONTS.medium}`,
};

/** Stands in for Android's clock dial with the browser's time input. */
const BrowserTimePicker = ({title, minute, onConfirm, onCancel}) => {
  const palette = usePalette();
  const [picked, setPicked] = useState(minute);
  const look = {
    ...BOX,
    color: palette.onPrimaryContainer,
    background: palette.primaryContainer,
    colorScheme: palette === PALETTES.dark ? 'dark' : 'light',
  };
  return (
    <Dialog
      title={title}
      onClose={onCancel}
      action={{
        label: 'OK',
        disabled: Number.isNaN(picked),
        onPress: () => onConfirm(picked),
      }}>
      <DialogTitle>{title}</DialogTitle>
      <input
        type="time"
        aria-label="Hour and minute"
        defaultValue={new Date(minute * 60000).toISOString().slice(11, 16)}
        onChange={event => setPicked(event.target.valueAsNumber / 60000)}
        style={look}
      />
    </Dialog>
  );
};

export default BrowserTimePicker;
