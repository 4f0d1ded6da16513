import type { AreaRoutes } from '../AreaRoutes';

export type IntakeDestinationParams = {
  Intake: undefined;
};

export type IntakeStackParams = {
  MailSources: undefined;
  RoutingRules: undefined;
};

export const intakeRoutes: AreaRoutes = {};
