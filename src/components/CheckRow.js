import React from 'react';
import CheckMark from './CheckMark';
import Row from './Row';

const CheckRow = ({isChecked, ...props}) => (
  <Row
    role="checkbox"
    aria-checked={isChecked}
    trailing={<CheckMark isChecked={isChecked} />}
    {...props}
  />
);

export default React.memo(CheckRow);
