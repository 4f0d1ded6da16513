import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listAllowedActions } from '../../../domain/mail/permissions';
import { DispatchNotice } from '../../components/letters/DispatchNotice';
import type { LetterProps } from '../../components/letters/LetterPreview';
import { Button, Row, Section } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useNow } from '../../hooks/useNow';
import { ChangeChannelSheet } from './dispatch/ChangeChannelSheet';
import { ConfirmDispatchSheet } from './dispatch/ConfirmDispatchSheet';
import { DispatchCommentSheet } from './dispatch/DispatchCommentSheet';
import { PrintButtons } from './dispatch/PrintButtons';
import { SendEmailButton } from './dispatch/SendEmailButton';

const SECONDARY_ACTIONS = [
  'markSent',
  'changeChannel',
  'cancelDispatch',
] as const;
type SheetAction = (typeof SECONDARY_ACTIONS)[number] | 'confirmDispatch';

/** The state of an approved letter, and every action that gets it out. Renders nothing before approval. */
export function DispatchPanel({ item, attachments }: LetterProps) {
  const { t } = useTranslation('letters');
  const actions = listAllowedActions(useSession().user, item, useNow());
  const [sheetAction, setSheetAction] = useState<SheetAction | null>(null);
  if (!item.dispatch) {
    return null;
  }
  const secondaryActions = SECONDARY_ACTIONS.filter(action =>
    actions.includes(action),
  );
  const sheetProps = { item, onClose: () => setSheetAction(null) };
  return (
    <Section title={t('dispatch.title')}>
      <DispatchNotice item={item} dispatch={item.dispatch} />
      {actions.includes('sendEmail') && <SendEmailButton item={item} />}
      {actions.includes('confirmDispatch') && (
        <Button
          icon="check"
          label={t('dispatch.confirmDispatch.label')}
          onPress={() => setSheetAction('confirmDispatch')}
        />
      )}
      {(actions.includes('attachLetterPdf') ||
        item.dispatch.letterAttachmentId !== null) && (
        <PrintButtons item={item} attachments={attachments} />
      )}
      {secondaryActions.length > 0 && (
        <Row wrap gap="xs" justify="center">
          {secondaryActions.map(action => (
            <Button
              key={action}
              variant={action === 'cancelDispatch' ? 'dangerText' : 'text'}
              label={t(`dispatch.${action}.label`)}
              onPress={() => setSheetAction(action)}
            />
          ))}
        </Row>
      )}
      {sheetAction === 'confirmDispatch' && (
        <ConfirmDispatchSheet {...sheetProps} />
      )}
      {sheetAction === 'changeChannel' && (
        <ChangeChannelSheet {...sheetProps} />
      )}
      {(sheetAction === 'markSent' || sheetAction === 'cancelDispatch') && (
        <DispatchCommentSheet action={sheetAction} {...sheetProps} />
      )}
    </Section>
  );
}
