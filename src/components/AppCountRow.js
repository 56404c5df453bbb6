import React from 'react';
import {formatNumber} from '../wording/Counts';
import AppIcon from './AppIcon';
import Label from './Label';
import Row from './Row';

const AppCountRow = ({label, icon, count, onPress}) => (
  <Row
    aria-label={`${label}, ${count} hidden`}
    leading={<AppIcon icon={icon} label={label} />}
    title={label}
    trailing={
      <Label kind="title" color="muted" isFigures>
        {formatNumber(count)}
      </Label>
    }
    onPress={onPress}
  />
);

export default React.memo(AppCountRow);
