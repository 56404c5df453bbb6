import React from 'react';
import AppIcon from '../../components/AppIcon';
import Label from '../../components/Label';
import Row from '../../components/Row';
import {formatNumber} from '../../wording/Counts';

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
