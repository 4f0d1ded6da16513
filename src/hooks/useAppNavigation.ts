import { useNavigation, type RouteProp } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** React Navigation needs a type alias, and the global parameter lists are interfaces. */
type ToTypeAlias<Params> = { [Name in keyof Params]: Params[Name] };

export type StackParams = ToTypeAlias<ReactNavigation.RootParamList>;
export type DestinationParams =
  ToTypeAlias<ReactNavigation.DestinationParamList>;
export type DestinationName = keyof DestinationParams;

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export interface DestinationProps<Name extends DestinationName> {
  route: RouteProp<DestinationParams, Name>;
}

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
