import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  IntakeEntry,
  TrayStatus,
} from '../../../../domain/intake/IntakeEntry';
import { Button, Row } from '../../../components/ui';
import { RestoreButton } from '../RestoreButton';
import { SetAsideButton } from '../SetAsideButton';
import { RegisterManySheet } from './RegisterManySheet';

interface SelectionBarProps {
  status: TrayStatus;
  entries: IntakeEntry[];
  onFinished(): void;
}

export function SelectionBar({
  status,
  entries,
  onFinished,
}: SelectionBarProps) {
  const { t } = useTranslation('intake');
  // A copy, because entries leave the live list as they are registered.
  const [reviewedEntries, setReviewedEntries] = useState<IntakeEntry[] | null>(
    null,
  );
  const entryIds = entries.map(({ id }) => id);
  if (status === 'setAside') {
    return <RestoreButton entryIds={entryIds} onDone={onFinished} />;
  }
  return (
    <Row wrap>
      <SetAsideButton entryIds={entryIds} onDone={onFinished} />
      <Button
        grow
        label={t('bulk.action')}
        disabled={entries.length === 0}
        onPress={() => setReviewedEntries(entries)}
      />
      {reviewedEntries && (
        <RegisterManySheet
          entries={reviewedEntries}
          onCancel={() => setReviewedEntries(null)}
          onFinished={onFinished}
        />
      )}
    </Row>
  );
}
