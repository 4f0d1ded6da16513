import type { NavigatorScreenParams } from '@react-navigation/native';
import type { DestinationName, StackParams } from '../hooks/useAppNavigation';
import type { DestinationRoute, Route } from './AreaRoutes';
import {
  adminRoutes,
  type AdminDestinationParams,
  type AdminStackParams,
} from './routes/admin';
import {
  approvalsRoutes,
  type ApprovalsDestinationParams,
  type ApprovalsStackParams,
} from './routes/approvals';
import {
  authRoutes,
  type AuthDestinationParams,
  type AuthStackParams,
} from './routes/auth';
import {
  correspondentsRoutes,
  type CorrespondentsDestinationParams,
  type CorrespondentsStackParams,
} from './routes/correspondents';
import {
  formsRoutes,
  type FormsDestinationParams,
  type FormsStackParams,
} from './routes/forms';
import {
  intakeRoutes,
  type IntakeDestinationParams,
  type IntakeStackParams,
} from './routes/intake';
import {
  lettersRoutes,
  type LettersDestinationParams,
  type LettersStackParams,
} from './routes/letters';
import {
  mailRoutes,
  type MailDestinationParams,
  type MailStackParams,
} from './routes/mail';
import { offlineRoutes, type OfflineStackParams } from './routes/offline';
import {
  reportsRoutes,
  type ReportsDestinationParams,
  type ReportsStackParams,
} from './routes/reports';
import {
  searchRoutes,
  type SearchDestinationParams,
  type SearchStackParams,
} from './routes/search';

type AreaDestinationParams = AdminDestinationParams &
  ApprovalsDestinationParams &
  AuthDestinationParams &
  CorrespondentsDestinationParams &
  FormsDestinationParams &
  IntakeDestinationParams &
  LettersDestinationParams &
  MailDestinationParams &
  ReportsDestinationParams &
  SearchDestinationParams;

type AreaStackParams = AdminStackParams &
  ApprovalsStackParams &
  AuthStackParams &
  CorrespondentsStackParams &
  FormsStackParams &
  IntakeStackParams &
  LettersStackParams &
  MailStackParams &
  OfflineStackParams &
  ReportsStackParams &
  SearchStackParams;

export type HomeParams = AreaDestinationParams & { More: undefined };

// Global, so that screens and hooks get route types without importing navigation/.
declare global {
  namespace ReactNavigation {
    interface DestinationParamList extends AreaDestinationParams {}
    interface RootParamList extends AreaStackParams {
      Home: NavigatorScreenParams<HomeParams> | undefined;
    }
  }
}

const AREAS = [
  adminRoutes,
  approvalsRoutes,
  authRoutes,
  correspondentsRoutes,
  formsRoutes,
  intakeRoutes,
  lettersRoutes,
  mailRoutes,
  offlineRoutes,
  reportsRoutes,
  searchRoutes,
];

export const DESTINATION_ROUTES: Partial<
  Record<DestinationName, DestinationRoute<object>>
> = Object.assign({}, ...AREAS.map(area => area.destinations));

export const STACK_ROUTES: Partial<Record<keyof StackParams, Route<object>>> =
  Object.assign({}, ...AREAS.map(area => area.stack));
