import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DIRECTORY_EDITOR_ROLES } from '../../../domain/correspondents/contracts';
import {
  CORRESPONDENTS,
  getContact,
  type Correspondent,
} from '../../../domain/correspondents/Correspondent';
import { hasAnyRole } from '../../../domain/organisation/User';
import { ContactCard } from '../../components/correspondents/ContactCard';
import {
  Button,
  EmptyState,
  ErrorState,
  Row,
  Screen,
  SkeletonList,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useSite } from '../../hooks/organisation/useSite';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useCorrespondentMail } from '../../hooks/useResultPages';
import { ResultList } from '../search/ResultList';
import { EditContactSheet } from './EditContactSheet';
import { MergeSheet } from './MergeSheet';

type SheetName = 'edit' | 'merge';

interface ExchangeProps {
  entry: Correspondent;
  onOpenSheet(name: SheetName): void;
}

function Exchange({ entry, onOpenSheet }: ExchangeProps) {
  const { t } = useTranslation(['correspondents', 'common']);
  const navigation = useAppNavigation();
  const { user } = useSession();
  const site = useSite(user.siteIds.length > 1 ? entry.siteId : null).data;
  const results = useCorrespondentMail(entry);

  return (
    <ResultList
      results={results}
      openMailId={null}
      onOpenMail={mailId => navigation.navigate('MailDetail', { mailId })}
      caption={t('exchange.title')}
      empty={{
        icon: 'email-outline',
        tone: 'neutral',
        title: t('exchange.empty'),
        message: t('exchange.emptyHint'),
      }}
      header={
        <ContactCard contact={getContact(entry)} siteName={site?.name}>
          {hasAnyRole(user, DIRECTORY_EDITOR_ROLES) && (
            <Row wrap>
              <Button
                variant="outline"
                icon="pencil-outline"
                label={t('common:actions.edit')}
                onPress={() => onOpenSheet('edit')}
              />
              <Button
                variant="outline"
                icon="call-merge"
                label={t('merge.label')}
                onPress={() => onOpenSheet('merge')}
              />
            </Row>
          )}
        </ContactCard>
      }
    />
  );
}

interface CorrespondentPaneProps {
  correspondentId: string;
  /** Called with the resulting entry after the user edits or merges this one. */
  onReplaced(correspondentId: string): void;
  onBack?(): void;
}

export function CorrespondentPane({
  correspondentId,
  onReplaced,
  onBack,
}: CorrespondentPaneProps) {
  const { t } = useTranslation('correspondents');
  const requested = useLiveDocument(CORRESPONDENTS, correspondentId);
  const survivorId = requested.data?.survivorId ?? null;
  const survivor = useLiveDocument(CORRESPONDENTS, survivorId);
  const {
    data: entry,
    isLoading,
    error,
    retry,
  } = survivorId ? survivor : requested;
  // Holds its own entry, so that the sheet keeps its input if the entry is replaced meanwhile.
  const [sheet, setSheet] = useState<{
    name: SheetName;
    entry: Correspondent;
  } | null>(null);
  const EntrySheet = sheet?.name === 'edit' ? EditContactSheet : MergeSheet;

  function handleSaved(resultId: string): void {
    setSheet(null);
    onReplaced(resultId);
  }

  function renderContent() {
    if (entry?.isListed) {
      return (
        <Exchange
          entry={entry}
          onOpenSheet={name => setSheet({ name, entry })}
        />
      );
    }
    if (error && error.kind !== 'denied') {
      return <ErrorState error={error} onRetry={retry} />;
    }
    return isLoading ? (
      <SkeletonList rowCount={3} />
    ) : (
      <EmptyState
        icon="account-off-outline"
        tone="neutral"
        title={t('missing.title')}
        message={t('missing.message')}
      />
    );
  }

  return (
    <>
      <Screen
        compact
        title={t('detailTitle')}
        onBack={onBack}
        scroll={!entry?.isListed}
      >
        {renderContent()}
      </Screen>
      {sheet && (
        <EntrySheet
          entry={sheet.entry}
          onSaved={handleSaved}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
