import React from 'react';
import Icon from './Icon';

const CheckMark = ({isChecked}) =>
  isChecked ? (
    <Icon name="check-box" color="primary" />
  ) : (
    <Icon name="check-box-outline-blank" />
  );

export default React.memo(CheckMark);
