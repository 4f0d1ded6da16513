import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { createSmtpMailer } from '../email/createSmtpMailer';
import { createGatewaySmsSender } from '../email/SmsSender';
import { createS3ObjectStore } from '../files/createS3ObjectStore';
import type { Services } from './Services';
import type { Settings } from './settings';

/** Builds the real adapters for the servers that `settings` names. */
export function createServices(
  firestore: Firestore,
  auth: Auth,
  settings: Settings,
): Services {
  const mailer = createSmtpMailer(settings);
  const gatewayDomain = settings.SMS_GATEWAY_DOMAIN;
  return {
    firestore,
    auth,
    mailer,
    smsSender: gatewayDomain
      ? createGatewaySmsSender(mailer, gatewayDomain)
      : null,
    objectStore: createS3ObjectStore(settings),
    settings,
    getNow: Date.now,
  };
}
