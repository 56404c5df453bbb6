import React from 'react';
import Icon from './Icon';
import Row from './Row';

const LinkRow = ({leavesApp, ...props}) => (
  <Row
    trailing={
      <Icon name={leavesApp ? 'open-in-new' : 'chevron-right'} size={20} />
    }
    {...props}
  />
);

export default React.memo(LinkRow);
