import { useTranslation } from 'react-i18next';
import {
  CHANNELS,
  CONFIDENTIALITIES,
  DIRECTIONS,
  PRIORITIES,
} from '../../../domain/mail/MailItem';

/** The translated options of the choice fields of mail. */
export function useMailOptions() {
  const { t } = useTranslation('mail');
  return {
    directions: DIRECTIONS.map(value => ({
      value,
      label: t(`direction.${value}`),
    })),
    channels: CHANNELS.map(value => ({ value, label: t(`channel.${value}`) })),
    priorities: PRIORITIES.map(value => ({
      value,
      label: t(`priority.${value}`),
    })),
    confidentialities: CONFIDENTIALITIES.map(value => ({
      value,
      label: t(`confidentiality.${value}`),
    })),
  };
}
