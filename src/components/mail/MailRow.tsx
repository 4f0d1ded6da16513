import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countOverdueDays } from '../../../domain/mail/deadlines';
import { isRestricted } from '../../../domain/mail/MailItem';
import type { MailSummary } from '../../../domain/mail/MailSummary';
import {
  Chip,
  Icon,
  Row,
  RowCard,
  Stack,
  Text,
  type RowCardProps,
} from '../ui';
import { DueLabel } from './DueLabel';
import { HighlightedText } from './HighlightedText';
import { DIRECTION_ICONS } from './mailAppearance';
import { useStatusAppearance } from './MailStatusChip';
import { ReferenceLine } from './ReferenceLine';

type MailRowData = Pick<
  MailSummary,
  | 'reference'
  | 'direction'
  | 'priority'
  | 'confidentiality'
  | 'subject'
  | 'correspondentLabel'
  | 'status'
  | 'dispatchState'
  | 'dueDate'
  | 'closedAt'
  | 'timeZone'
> &
  Partial<Pick<MailSummary, 'paperLabel'>>;

interface MailRowProps extends Omit<
  RowCardProps,
  'tone' | 'tinted' | 'children'
> {
  mail: MailRowData;
  now: number;
  /** Shown in lists of other people's work. */
  assigneeName?: string | null;
  /** Marks a copy for information, whose deadline is someone else's. */
  isCopy?: boolean;
  /** Shown below the correspondent, such as a search excerpt. */
  children?: ReactNode;
  /** Search tokens whose matches are marked. */
  highlightTokens?: string[];
}

export function MailRow({
  mail,
  now,
  assigneeName,
  isCopy = false,
  children,
  highlightTokens = [],
  ...cardProps
}: MailRowProps) {
  const { t } = useTranslation('mail');
  const { label, tone } = useStatusAppearance(mail);
  const isOverdue = !isCopy && countOverdueDays(mail, now) > 0;
  return (
    <RowCard
      tone={isOverdue ? 'danger' : tone}
      tinted={isOverdue}
      {...cardProps}
    >
      <ReferenceLine
        reference={[mail.reference, mail.paperLabel]
          .filter(Boolean)
          .join(' · ')}
        icon={DIRECTION_ICONS[mail.direction]}
        iconLabel={t(`direction.${mail.direction}`)}
        isUrgent={mail.priority === 'urgent'}
        isRestricted={isRestricted(mail)}
      />
      <Stack gap="xxs">
        <Text variant="bodyStrong" numberOfLines={2}>
          {mail.subject === null ? (
            t('restricted.title')
          ) : (
            <HighlightedText text={mail.subject} tokens={highlightTokens} />
          )}
        </Text>
        {mail.correspondentLabel ? (
          <Text variant="bodySmall" color="secondary" numberOfLines={1}>
            <HighlightedText
              text={mail.correspondentLabel}
              tokens={highlightTokens}
            />
          </Text>
        ) : null}
        {mail.subject === null && (
          <Text variant="bodySmall" color="muted">
            {t('restricted.rowHint')}
          </Text>
        )}
        {assigneeName ? (
          <Row gap="xs">
            <Icon
              name="account-arrow-right-outline"
              size="sm"
              color="muted"
              label={t('fields.assignee')}
            />
            <Stack fill>
              <Text variant="bodySmall" color="muted" numberOfLines={1}>
                {assigneeName}
              </Text>
            </Stack>
          </Row>
        ) : null}
      </Stack>
      {children}
      <Row wrap gap="xs" justify="space-between">
        <Chip label={label} tone={tone} />
        {isCopy ? (
          <Chip icon="content-copy" label={t('copy.label')} />
        ) : (
          <DueLabel mail={mail} now={now} />
        )}
      </Row>
    </RowCard>
  );
}
