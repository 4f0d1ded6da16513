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
import { useDetailPane } from '../../hooks/useDetailPane';
import { useNow } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { buildDispatchQuery } from '../../repositories/letterRepository';
import { MailDetailPane } from '../mail/MailDetailPane';
import { RestrictedDispatchSheet } from './dispatch/RestrictedDispatchSheet';

/** The registry's list of approved letters. */
export function DispatchScreen() {
  const { t } = useTranslation(['letters', 'mail']);
  const navigation = useAppNavigation();
  const now = useNow();
  const list = usePagedQuery(buildDispatchQuery(useSession().user));
  const pane = useDetailPane<string>(mailId =>
    navigation.navigate('MailDetail', { mailId }),
  );
  const [restrictedLetter, setRestrictedLetter] = useState<MailSummary | null>(
    null,
  );

  function openLetter(summary: MailSummary): void {
    if (isRestricted(summary)) {
      setRestrictedLetter(summary);
    } else {
      pane.openItem(summary.id);
    }
  }

  const activeId = restrictedLetter?.id ?? pane.selectedItem;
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
      keepSecondary={pane.coversList}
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
        pane.selectedItem ? (
          <MailDetailPane
            mailId={pane.selectedItem}
            onBack={pane.coversList ? pane.closePane : undefined}
          />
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
