import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectIsInFront} from '../store/Selectors';

/** Whether the user can see this screen. */
const useIsVisible = () => {
  const isInFront = useSelector(selectIsInFront);
  return useIsFocused() && isInFront;
};

export default useIsVisible;
