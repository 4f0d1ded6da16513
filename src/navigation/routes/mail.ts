import type { AreaRoutes } from '../AreaRoutes';

export type MailDestinationParams = {
  Inbox: undefined;
};

export type MailStackParams = {
  MailDetail: { mailId: string };
  RegisterMail: { queueEntryId?: string } | undefined;
};

export const mailRoutes: AreaRoutes = {};
