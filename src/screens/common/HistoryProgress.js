import React from 'react';
import {useSelector} from 'react-redux';
import Card from '../../components/Card';
import Label from '../../components/Label';
import Meter from '../../components/Meter';
import {WORK} from '../../Constants';

const TITLES = {
  [WORK.COPYING]: 'Preparing History…',
  [WORK.ERASING]: 'Deleting entries…',
  [WORK.MARKING]: 'Marking as read…',
};

/** Shown during long work on History. */
const HistoryProgress = () => {
  const progress = useSelector(state => state.status.progress);
  if (!progress) {
    return null;
  }
  const title = TITLES[progress.work];
  return (
    <Card>
      <Label kind="title">{title}</Label>
      <Meter
        role="progressbar"
        aria-label={title}
        aria-valuenow={Math.round(progress.share * 100)}
        parts={[{from: 0, to: progress.share}]}
      />
    </Card>
  );
};

export default React.memo(HistoryProgress);
