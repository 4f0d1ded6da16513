import { CommonActions } from '@react-navigation/native';
import { useCallback } from 'react';
import {
  useAppNavigation,
  type DestinationName,
  type DestinationParams,
} from './useAppNavigation';

/** Returns a function that closes the stacked screens and shows a destination of the rail or tab bar. */
export function useOpenDestination() {
  const navigation = useAppNavigation();
  return useCallback(
    <Name extends DestinationName>(
      name: Name,
      params?: DestinationParams[Name],
    ) =>
      navigation.dispatch(
        CommonActions.navigate('Home', { screen: name, params }, { pop: true }),
      ),
    [navigation],
  );
}
