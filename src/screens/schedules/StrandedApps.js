import {useNavigation} from '@react-navigation/native';
import React from 'react';
import Banner from '../../components/Banner';
import {listLabels} from '../../wording/Counts';

/** Points out quiet-only apps that no schedule silences. */
const StrandedApps = ({rules}) => {
  const navigation = useNavigation();
  const [{packageName, label}] = rules;
  return (
    <Banner
      tone="sand"
      icon="info-outline"
      title={`No schedule silences ${listLabels(rules)}`}
      text="A quiet-only app needs a schedule that is switched on."
      actions={[
        {
          label: `Open rule for ${label}`,
          onPress: () => navigation.navigate('AppRule', {packageName}),
        },
      ]}
    />
  );
};

export default React.memo(StrandedApps);
