import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useSelector} from 'react-redux';
import Banner from '../../components/Banner';
import {INCIDENT} from '../../Constants';
import useAction from '../../hooks/useAction';
import {dismissIncident, selectIncidents} from '../../store/saved/Incidents';
import {countOfEntries, plural} from '../../wording/Counts';

const INCIDENTS = {
  [INCIDENT.HISTORY_DAMAGED]: ({count}) => ({
    title: 'History was damaged',
    text:
      count > 0
        ? `Feltbell rebuilt it, and kept the ${countOfEntries(count)} that could be read.`
        : 'None of its entries could be read, so Feltbell began a new one.',
  }),
  [INCIDENT.SETTINGS_LOST]: () => ({
    title: 'Your settings were missing',
    text: 'Check your rules. Nothing in History expires until you choose how long to keep it.',
    screen: 'Settings',
  }),
};

/** What went wrong while the user was not looking. */
const Troubles = () => {
  const act = useAction();
  const navigation = useNavigation();
  const incidents = useSelector(selectIncidents);
  const stuckCount = useSelector(state => state.status.stuckCount);
  const linkTo = (screen, label) => ({
    label,
    onPress: () => navigation.navigate(screen),
  });
  return (
    <>
      {stuckCount > 0 && (
        <Banner
          title={`Could not hide ${plural(stuckCount, 'notification')}`}
          text="Android turned the request down. Look in the shade."
          actions={[linkTo('Diagnostics', 'Get help')]}
        />
      )}
      {incidents.map(incident => {
        const {screen, ...words} = INCIDENTS[incident.type](incident);
        const dismiss = {
          label: 'Dismiss',
          onPress: () => act(dismissIncident(incident.type)),
        };
        return (
          <Banner
            key={incident.type}
            tone="sand"
            icon="info-outline"
            actions={
              screen ? [dismiss, linkTo(screen, `Open ${screen}`)] : [dismiss]
            }
            {...words}
          />
        );
      })}
    </>
  );
};

export default React.memo(Troubles);
