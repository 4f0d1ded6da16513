import { useTranslation } from 'react-i18next';
import { INTAKE_ENTRIES } from '../../../domain/intake/IntakeEntry';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { PendingScreen } from '../PendingScreen';
import { ClosedEntryView } from './entry/ClosedEntryView';
import { EntryWorkspace } from './entry/EntryWorkspace';

function LiveEntry({ entryId }: { entryId: string }) {
  const { t } = useTranslation('intake');
  const document = useLiveDocument(INTAKE_ENTRIES, entryId);
  const stored = document.data;
  // Kept, because the clerk's own registration closes the entry before its response arrives.
  const openEntry = useRetainedValue(
    stored?.status === 'closed' ? null : stored,
  );
  const closedEntry = stored?.status === 'closed' ? stored : null;

  if (openEntry) {
    return <EntryWorkspace entry={openEntry} closedEntry={closedEntry} />;
  }
  return closedEntry ? (
    <ClosedEntryView entry={closedEntry} />
  ) : (
    <PendingScreen title={t('entry.title')} source={document} />
  );
}

export function IntakeEntryScreen({ route }: ScreenProps<'IntakeEntry'>) {
  const { entryId } = route.params;
  return <LiveEntry key={entryId} entryId={entryId} />;
}
