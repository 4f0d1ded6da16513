import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Divider, ListRow, Screen, Section } from '../components/ui';
import { useSession } from '../context/SessionContext';
import type { DestinationName } from '../hooks/useAppNavigation';
import { useOpenDestination } from '../hooks/useOpenDestination';
import { useBadgeTotal } from '../store/badgeCountState';
import { listOverflowDestinations, TAB_ICONS } from './destinations';

function DestinationRow({ name }: { name: DestinationName }) {
  const { t } = useTranslation('shell');
  const openDestination = useOpenDestination();
  const count = useBadgeTotal([name]);
  return (
    <ListRow
      icon={TAB_ICONS[name]}
      title={t(`destinations.${name}`)}
      trailing={count > 0 ? <Badge count={count} /> : undefined}
      onPress={() => openDestination(name)}
    />
  );
}

export function MoreScreen() {
  const { t } = useTranslation('shell');
  const { user } = useSession();
  return (
    <Screen title={t('destinations.More')}>
      <Section flush>
        {listOverflowDestinations(user).map((name, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <DestinationRow name={name} />
          </Fragment>
        ))}
      </Section>
    </Screen>
  );
}
