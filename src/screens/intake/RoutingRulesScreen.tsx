import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTING_RULE_SETS } from '../../../domain/intake/RoutingRule';
import {
  ErrorNotice,
  Notice,
  Screen,
  SkeletonList,
  Text,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useMailSources } from '../../hooks/intake/useMailSources';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { SiteField } from '../organisation/SitePicker';
import { RuleList } from './rules/RuleList';

function SiteRules({ siteId }: { siteId: string }) {
  const ruleSet = useLiveDocument(ROUTING_RULE_SETS, siteId);
  const sources = useMailSources([siteId]);
  const failedRead = [ruleSet, sources].find(({ error }) => error);
  if (failedRead) {
    return <ErrorNotice error={failedRead.error} onRetry={failedRead.retry} />;
  }
  if (ruleSet.data === undefined || !sources.data) {
    return <SkeletonList />;
  }
  return (
    <RuleList
      ruleSet={ruleSet.data ?? { id: siteId, rules: [], version: 0 }}
      sources={sources.data}
    />
  );
}

export function RoutingRulesScreen({
  navigation,
}: ScreenProps<'RoutingRules'>) {
  const { t } = useTranslation('intake');
  const { user } = useSession();
  const [siteId, setSiteId] = useState(user.siteIds[0] ?? null);
  return (
    <Screen title={t('rules.title')} onBack={navigation.goBack}>
      <Text color="secondary">{t('rules.description')}</Text>
      <SiteField
        label={t('site')}
        siteIds={user.siteIds}
        value={siteId}
        onChange={setSiteId}
      />
      {siteId ? (
        <SiteRules key={siteId} siteId={siteId} />
      ) : (
        <Notice message={t('rules.noSite')} />
      )}
    </Screen>
  );
}
