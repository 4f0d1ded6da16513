import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canAcknowledge } from '../../../../domain/correspondents/Acknowledgement';
import type { MailItem } from '../../../../domain/mail/MailItem';
import { Divider, ListRow, Section } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useNow } from '../../../hooks/useNow';
import { AcknowledgementSheet } from '../../correspondents/acknowledgement/AcknowledgementSheet';
import { ExportMailRow } from '../../reports/ExportMailRow';

/** What can be produced from an item without moving it. */
export function RecordActions({ item }: { item: MailItem }) {
  const { t } = useTranslation('correspondents');
  const { user } = useSession();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Section flush>
      {canAcknowledge(user, item, now) && (
        <>
          <ListRow
            icon="receipt-text-check-outline"
            title={t('acknowledgement.label')}
            subtitle={t('acknowledgement.description')}
            onPress={() => setIsSheetOpen(true)}
          />
          <Divider />
        </>
      )}
      <ExportMailRow mailId={item.id} />
      {isSheetOpen && (
        <AcknowledgementSheet
          mailId={item.id}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
