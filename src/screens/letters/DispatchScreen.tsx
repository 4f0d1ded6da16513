import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRestricted } from '../../../domain/mail/MailItem';
import type { MailSummary } from '../../../domain/mail/MailSummary';
import { CHANNEL_ICONS } from '../../components/mail/mailAppearance';
import { MailRow } from '../../components/mail/MailRow';
import {
  EmptyState,
  Icon,
  PagedList,
  Row,
  Screen,
  SplitView,
  Text,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { buildDispatchQuery } from '../../repositories/letterRepository';
import { useLayout } from '../../theme/useLayout';
import { MailDetailPane } from '../mail/MailDetailPane';
import { RestrictedDispatchSheet } from './dispatch/RestrictedDispatchSheet';

/** The registry's list of approved letters. */
export function DispatchScreen() {
  const { t } = useTranslation(['letters', 'mail']);
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const now = useNow();
  const list = usePagedQuery(buildDispatchQuery(useSession().user));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [restrictedLetter, setRestrictedLetter] = useState<MailSummary | null>(
    null,
  );

  function openLetter(summary: MailSummary): void {
    if (isRestricted(summary)) {
      setRestrictedLetter(summary);
    } else if (isWide) {
      setSelectedId(summary.id);
    } else {
      navigation.navigate('MailDetail', { mailId: summary.id });
    }
  }

  const activeId = restrictedLetter?.id ?? (isWide ? selectedId : null);
  const renderRow = (summary: MailSummary) => (
    <MailRow
      mail={summary}
      now={now}
      active={summary.id === activeId}
      onPress={() => openLetter(summary)}
    >
      <Row gap="xs">
        <Icon name={CHANNEL_ICONS[summary.channel]} size="sm" color="muted" />
        <Text variant="bodySmall" color="muted">
          {t(`mail:channel.${summary.channel}`)}
        </Text>
      </Row>
    </MailRow>
  );

  return (
    <SplitView
      primary={
        <Screen title={t('dispatch.title')} scroll={false}>
          <PagedList
            list={{ ...list, items: list.rows }}
            getKey={summary => summary.id}
            renderItem={renderRow}
            empty={{
              icon: 'email-check-outline',
              title: t('dispatch.emptyTitle'),
              message: t('dispatch.emptyMessage'),
            }}
          />
          {restrictedLetter && (
            <RestrictedDispatchSheet
              key={restrictedLetter.id}
              summary={restrictedLetter}
              onClose={() => setRestrictedLetter(null)}
            />
          )}
        </Screen>
      }
      secondary={
        selectedId ? (
          <MailDetailPane key={selectedId} mailId={selectedId} />
        ) : (
          <EmptyState
            icon="printer-outline"
            title={t('dispatch.selectTitle')}
            message={t('dispatch.selectMessage')}
          />
        )
      }
    />
  );
}
