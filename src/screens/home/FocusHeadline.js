import React from 'react';
import useCountdown from '../../hooks/useCountdown';
import {formatDuration} from '../../wording/Times';

// A component of its own, so that a tick renders nothing else.
const FocusHeadline = ({focus}) =>
  `Focus active – ${formatDuration(useCountdown(focus))} left`;

export default React.memo(FocusHeadline);
