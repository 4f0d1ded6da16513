import * as logger from 'firebase-functions/logger';
import { CODE_LIFETIME_MINUTES } from '../../../domain/auth/contracts';
import { DomainError } from '../../../domain/common/DomainError';
import type { Language } from '../../../domain/common/Preferences';
import type { User } from '../../../domain/organisation/User';
import { createTranslator } from '../runtime/createTranslator';
import type { Services } from '../runtime/Services';

const translate = createTranslator({
  en: {
    subject: 'Your Chancery sign-in code',
    message:
      '{{code}} is your Chancery sign-in code. It expires in {{minutes}} minutes.',
    warning:
      'If you did not ask for it, ignore this message and share the code with nobody.',
  },
  fr: {
    subject: 'Votre code de connexion Chancery',
    message:
      '{{code}} est votre code de connexion Chancery. Il expire dans {{minutes}} minutes.',
    warning:
      'Si vous ne l’avez pas demandé, ignorez ce message et ne communiquez ce code à personne.',
  },
});

function sendCode(
  { mailer, smsSender }: Services,
  user: User,
  code: string,
  language: Language,
) {
  const message = translate(language, 'message', {
    code,
    minutes: CODE_LIFETIME_MINUTES,
  });
  if (smsSender && user.phone) {
    return smsSender.send(user.phone, message);
  }
  return mailer.send({
    to: { name: user.displayName, address: user.email },
    fromName: 'Chancery',
    subject: translate(language, 'subject'),
    text: `${message}\n\n${translate(language, 'warning')}\n`,
    isAutomatic: true,
  });
}

/**
 * Sends the code if `user` exists. Throws only when the mail server is
 * unreachable, and then for unknown addresses too, so the answer reveals nothing.
 */
export async function deliverCode(
  services: Services,
  user: User | null,
  code: string,
  language: Language,
): Promise<void> {
  const outcome = user ? await sendCode(services, user, code, language) : null;
  if (outcome?.state === 'sent') {
    return;
  }
  if (user) {
    logger.warn(
      `Sign-in code not delivered: userId=${user.id} state=${outcome?.state}`,
    );
  }
  if (!(await services.mailer.isReachable())) {
    throw new DomainError('auth.deliveryUnavailable');
  }
}
