import { useTranslation } from 'react-i18next';
import type {
  IntakeEntry,
  SetAsideRecord,
} from '../../../domain/intake/IntakeEntry';

export function useEntryText() {
  const { t } = useTranslation('intake');
  return {
    getTitle: ({ draft, scan }: IntakeEntry) =>
      draft.subject || t(scan ? 'entry.scannedLetter' : 'entry.noSubject'),
    describeSetAside: ({
      reason,
      cancelledReference,
      userName,
    }: SetAsideRecord) =>
      reason === null
        ? t('setAside.afterDeletion', {
            userName,
            reference: cancelledReference,
          })
        : t('setAside.byUser', { userName, reason }),
  };
}
