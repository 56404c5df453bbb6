import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import useClock from './useClock';

/** Returns the function that goes to Home's recap, which then shows even if it is empty. */
const useOpenRecap = () => {
  const navigation = useNavigation();
  const {now} = useClock();
  return useCallback(
    () =>
      navigation.popTo('Tabs', {
        screen: 'Home',
        params: {recapOpenedAt: now()},
      }),
    [navigation, now],
  );
};

export default useOpenRecap;
