import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listIntakeProposalsContract,
  registerIntakeEntriesContract,
} from '../../../../domain/intake/contracts';
import type { IntakeEntry } from '../../../../domain/intake/IntakeEntry';
import { planBulkRegistration } from '../../../../domain/intake/planBulkRegistration';
import type { Unit } from '../../../../domain/organisation/Unit';
import { TRANSFER_TIMEOUT_MS } from '../../../api/timeouts';
import { BulkLineRow } from '../../../components/intake/BulkLineRow';
import { Button, ErrorNotice, Sheet, Spinner } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useCallableQuery } from '../../../hooks/useCallableQuery';
import { useCommand } from '../../../hooks/useCommand';
import { UnitField } from '../../organisation/UnitPicker';

interface RegisterManySheetProps {
  entries: IntakeEntry[];
  onCancel(): void;
  onFinished(): void;
}

/** Shows where each entry will go, then the reference that each received. */
export function RegisterManySheet({
  entries,
  onCancel,
  onFinished,
}: RegisterManySheetProps) {
  const { t } = useTranslation(['intake', 'common']);
  const { user } = useSession();
  const [fallbackUnit, setFallbackUnit] = useState<Unit | null>(null);
  const {
    data: proposals,
    error,
    refetch,
  } = useCallableQuery(
    listIntakeProposalsContract,
    { entryIds: entries.map(({ id }) => id) },
    { gcTime: 0, refetchOnReconnect: false },
  );
  const command = useCommand(registerIntakeEntriesContract, {
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  const outcomes = command.data;
  const lines = proposals
    ? planBulkRegistration(entries, proposals, fallbackUnit)
    : [];
  const items = lines
    .filter(({ reviewReason }) => reviewReason === null)
    .map(({ entry, registration }) => ({ entryId: entry.id, registration }));
  const needsFallbackUnit =
    fallbackUnit !== null ||
    lines.some(({ reviewReason }) => reviewReason === 'unitMissing');

  const footer = outcomes ? (
    <Button label={t('common:actions.done')} onPress={onFinished} />
  ) : (
    <>
      <ErrorNotice error={command.error} />
      <Button
        label={t('bulk.confirm', { count: items.length })}
        busy={command.isPending}
        disabled={items.length === 0}
        onPress={() => command.mutate({ items })}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={
        outcomes
          ? t('bulk.done', {
              count: outcomes.filter(({ reference }) => reference).length,
            })
          : t('bulk.title')
      }
      footer={footer}
      onClose={outcomes ? onFinished : onCancel}
    >
      {!proposals && !error && <Spinner size="large" />}
      <ErrorNotice error={error} onRetry={refetch} />
      {lines.map(line => (
        <BulkLineRow
          key={line.entry.id}
          line={line}
          outcome={outcomes?.find(({ entryId }) => entryId === line.entry.id)}
        />
      ))}
      {needsFallbackUnit && !outcomes && (
        <UnitField
          optional
          label={t('bulk.fallbackUnit')}
          siteIds={user.siteIds}
          value={fallbackUnit?.id ?? null}
          onChange={(_unitId, unit) => setFallbackUnit(unit)}
        />
      )}
    </Sheet>
  );
}
