import { useTranslation } from 'react-i18next';
import type { DispatchState, MailStatus } from '../../../domain/mail/MailItem';
import { Chip } from '../ui';
import { DISPATCH_TONES, STATUS_TONES } from './mailAppearance';

interface MailProgress {
  status: MailStatus;
  dispatchState?: DispatchState | null;
}

/** An approved letter keeps its status until it leaves, so its dispatch state is shown instead. */
export function useStatusAppearance({ status, dispatchState }: MailProgress) {
  const { t } = useTranslation('mail');
  return status === 'awaiting_approval' && dispatchState
    ? {
        label: t(`dispatchState.${dispatchState}`),
        tone: DISPATCH_TONES[dispatchState],
      }
    : { label: t(`status.${status}`), tone: STATUS_TONES[status] };
}

export function MailStatusChip(progress: MailProgress) {
  return <Chip {...useStatusAppearance(progress)} />;
}
