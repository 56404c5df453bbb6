import React from 'react';
import Label from './Label';

/** A count at the end of a row. */
const Figure = ({children}) => (
  <Label kind="title" color="muted" isFigures>
    {children}
  </Label>
);

export default React.memo(Figure);
