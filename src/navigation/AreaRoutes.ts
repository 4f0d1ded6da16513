import type { ComponentType } from 'react';
import type { User } from '../../domain/organisation/User';
import type {
  DestinationName,
  DestinationProps,
  ScreenProps,
  StackParams,
} from '../hooks/useAppNavigation';

export interface Route<Props> {
  /** The link after `chancery://`, such as `mail/:mailId`. Other parameters go in the query string. */
  path: string;
  /** Imports the screen when it is first shown. */
  load(): Promise<ComponentType<Props>>;
}

/** A screen of the rail or tab bar. destinations.ts gives it its icon and position. */
export interface DestinationRoute<Props> extends Route<Props> {
  isAvailable(user: User): boolean;
}

export interface AreaRoutes {
  destinations?: {
    [Name in DestinationName]?: DestinationRoute<DestinationProps<Name>>;
  };
  stack?: { [Name in keyof StackParams]?: Route<ScreenProps<Name>> };
}
