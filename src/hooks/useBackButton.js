import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {watchBackButton} from '../store/phone/Phone';

/** While there is a `handler`, Android's Back calls it and leaves no screen. */
const useBackButton = handler => {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(
      () => (handler ? dispatch(watchBackButton(handler)) : undefined),
      [dispatch, handler],
    ),
  );
};

export default useBackButton;
