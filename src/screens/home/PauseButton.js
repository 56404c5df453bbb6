import React, {useState} from 'react';
import Button from '../../components/Button';
import ChoiceDialog from '../../components/ChoiceDialog';
import useAction from '../../hooks/useAction';
import useSession from '../../hooks/useSession';
import {pauseFiltering} from '../../store/edits/Sessions';
import {selectPause} from '../../store/Selectors';

const LENGTHS = [
  {value: 15, label: 'For 15 minutes', icon: 'timelapse'},
  {value: 60, label: 'For 1 hour', icon: 'hourglass-top'},
  {value: null, label: 'Until I resume', icon: 'all-inclusive'},
];

const PauseButton = () => {
  const act = useAction();
  const pause = useSession(selectPause);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      {!pause && (
        <Button
          icon="pause"
          label="Pause"
          aria-label="Pause filtering"
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <ChoiceDialog
          title="Pause filtering"
          options={LENGTHS}
          onChoose={minutes => act(pauseFiltering(minutes))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

export default React.memo(PauseButton);
