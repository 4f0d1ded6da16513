import { useTranslation } from 'react-i18next';
import { isPendingCopy } from '../../../../domain/mail/access';
import { isRestricted } from '../../../../domain/mail/MailItem';
import type { MailSummary } from '../../../../domain/mail/MailSummary';
import { hasRole } from '../../../../domain/organisation/User';
import { MailRow } from '../../../components/mail/MailRow';
import { CachedNotice } from '../../../components/offline/CachedNotice';
import {
  Checkbox,
  PagedList,
  Stack,
  type EmptyStateProps,
  type IconName,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useEvictMail } from '../../../hooks/useEvictMail';
import { useNow } from '../../../hooks/useNow';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useQueueEntries } from '../../../hooks/useQueueState';
import {
  buildInboxQuery,
  countActiveFilters,
  type InboxFilters,
  type InboxTab,
} from '../../../repositories/mailRepository';
import { PendingRegistrations } from '../../offline/PendingRegistrations';
import { DismissCopyButton } from './DismissCopyButton';
import type { MailSelection } from './useMailSelection';

const EMPTY_ICONS: Record<InboxTab, IconName> = {
  ToProcess: 'inbox-outline',
  AssignedByMe: 'account-arrow-right-outline',
  Closed: 'check-all',
};

export interface InboxListProps {
  tab: InboxTab;
  filters: InboxFilters;
  selection: MailSelection;
  openMailId: string | null;
  onOpenMail: (mail: MailSummary) => void;
  onResetFilters: () => void;
}

export function InboxList({
  tab,
  filters,
  selection,
  openMailId,
  onOpenMail,
  onResetFilters,
}: InboxListProps) {
  const { t } = useTranslation('mail');
  const hasPendingRows =
    useQueueEntries('registration').length > 0 && tab === 'ToProcess';
  const { user } = useSession();
  const now = useNow();
  const result = usePagedQuery(buildInboxQuery(user, tab, filters), {
    isCached: true,
  });
  const { rows, cachedAt } = result;
  useEvictMail(rows.filter(isRestricted).map(mail => mail.id));
  const { isSelecting, isSelected, selectRows, toggleRow } = selection;

  const empty: EmptyStateProps =
    countActiveFilters(filters) > 0
      ? {
          icon: 'filter-variant-remove',
          tone: 'neutral',
          title: t('inbox.noMatches'),
          action: { label: t('inbox.resetFilters'), onPress: onResetFilters },
        }
      : {
          icon: EMPTY_ICONS[tab],
          title: t(`inbox.${tab}.emptyTitle`),
          message: t(`inbox.${tab}.emptyMessage`),
        };

  const renderHeader = () => {
    if (isSelecting && rows.length > 0) {
      return (
        <Checkbox
          label={t('bulk.selectAll')}
          value={rows.every(isSelected)}
          onChange={isChecked => selectRows(isChecked ? rows : [])}
        />
      );
    }
    if (cachedAt === null && !hasPendingRows) {
      return null;
    }
    return (
      <Stack gap="sm">
        <CachedNotice cachedAt={cachedAt} />
        {hasPendingRows && <PendingRegistrations />}
      </Stack>
    );
  };

  const renderRow = (mail: MailSummary) => {
    const isCopy = tab === 'ToProcess' && isPendingCopy(user, mail.waitingFor);
    const isDismissible = isCopy && !isSelecting && cachedAt === null;
    return (
      <MailRow
        mail={mail}
        now={now}
        isCopy={isCopy}
        footer={
          isDismissible && <DismissCopyButton key={mail.id} mail={mail} />
        }
        assigneeName={tab === 'AssignedByMe' ? mail.assigneeName : null}
        active={mail.id === openMailId}
        checked={isSelecting ? isSelected(mail) : undefined}
        onPress={() => (isSelecting ? toggleRow(mail) : onOpenMail(mail))}
        onLongPress={() => toggleRow(mail)}
      />
    );
  };

  return (
    <PagedList
      list={{ ...result, items: rows }}
      getKey={mail => mail.id}
      renderItem={renderRow}
      header={renderHeader()}
      empty={empty}
      hasFloatingButton={hasRole(user, 'clerk')}
    />
  );
}
