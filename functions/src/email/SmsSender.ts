import type { SendOutcome } from '../../../domain/mail/moves/dispatchMoves';
import type { Mailer } from './Mailer';

export interface SmsSender {
  /** `phone` is in E.164 form. */
  send(phone: string, text: string): Promise<SendOutcome>;
}

/** Sends through an e-mail-to-SMS gateway, to `<digits of phone>@<gatewayDomain>`. */
export function createGatewaySmsSender(
  mailer: Mailer,
  gatewayDomain: string,
): SmsSender {
  return {
    send: (phone, text) =>
      mailer.send({
        to: {
          name: '',
          address: `${phone.replace(/\D/g, '')}@${gatewayDomain}`,
        },
        fromName: 'Chancery',
        subject: 'Chancery',
        text,
        isAutomatic: true,
      }),
  };
}
