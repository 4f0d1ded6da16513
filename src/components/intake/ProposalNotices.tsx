import { useTranslation } from 'react-i18next';
import type {
  Duplicate,
  Proposal,
  ProposedRoute,
} from '../../../domain/intake/Proposal';
import { Checkbox, Notice } from '../ui';

interface ProposalNoticesProps {
  proposal: Proposal;
  isLinked: boolean;
  onLinkChange(mailId: string | null): void;
  onOpenDuplicate(duplicate: Duplicate): void;
}

function RouteNotice({ route }: { route: ProposedRoute }) {
  const { t } = useTranslation('intake');
  const { unitName, priority, reason } = route;
  return (
    <Notice
      tone="success"
      icon="directions-fork"
      title={t(`proposal.title.${priority}`, { unitName })}
      message={t(`proposal.reason.${reason.kind}`, { ...reason })}
    />
  );
}

/** What the office's records say about an entry, and why. */
export function ProposalNotices({
  proposal: { duplicates, route, answeredLetter },
  isLinked,
  onLinkChange,
  onOpenDuplicate,
}: ProposalNoticesProps) {
  const { t } = useTranslation('intake');
  return (
    <>
      {duplicates.map(duplicate => (
        <Notice
          key={
            duplicate.kind === 'inTray' ? duplicate.entryId : duplicate.mailId
          }
          tone="warning"
          icon="content-duplicate"
          title={t('duplicate.title')}
          message={t(`duplicate.${duplicate.kind}`, { ...duplicate })}
          action={{
            label: t('duplicate.compare'),
            onPress: () => onOpenDuplicate(duplicate),
          }}
        />
      ))}
      {route && <RouteNotice route={route} />}
      {answeredLetter && (
        <Notice
          icon="link-variant"
          message={t('proposal.answers', {
            reference: answeredLetter.reference,
          })}
        >
          <Checkbox
            label={t('proposal.link')}
            value={isLinked}
            onChange={isChecked =>
              onLinkChange(isChecked ? answeredLetter.mailId : null)
            }
          />
        </Notice>
      )}
    </>
  );
}
