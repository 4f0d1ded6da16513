import type { IntakeEntry } from '../../../../domain/intake/IntakeEntry';
import { useNextEntryId } from '../../../hooks/intake/useNextEntryId';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOpenDestination } from '../../../hooks/useOpenDestination';

/** `openNext` shows the next waiting entry in this screen, or the tray if there is none. */
export function useNextEntry({
  id,
  receivedAt,
}: Pick<IntakeEntry, 'id' | 'receivedAt'>) {
  const navigation = useAppNavigation();
  const openDestination = useOpenDestination();
  const nextEntryId = useNextEntryId(id, receivedAt);
  return {
    hasNext: nextEntryId !== null,
    openNext: () =>
      nextEntryId
        ? navigation.setParams({ entryId: nextEntryId })
        : openDestination('Intake'),
  };
}
