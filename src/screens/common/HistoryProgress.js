import React from 'react';
import {useSelector} from 'react-redux';
import Card from '../../components/Card';
import Label from '../../components/Label';
import Meter from '../../components/Meter';

/** Shown during long work on History. */
const HistoryProgress = () => {
  const progress = useSelector(state => state.status.progress);
  if (!progress) {
    return null;
  }
  const title = progress.isErasing ? 'Deleting entries…' : 'Preparing History…';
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
