import { useTranslation } from 'react-i18next';
import { getDashboardContract } from '../../../domain/dashboard/contracts';
import {
  ErrorNotice,
  ErrorState,
  IconButton,
  Screen,
  SkeletonList,
} from '../../components/ui';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useCallableQuery } from '../../hooks/useCallableQuery';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { DashboardFigures, type DashboardUnit } from './DashboardFigures';

function DashboardView({
  unit,
  onBack,
}: {
  unit: DashboardUnit | null;
  onBack?: () => void;
}) {
  const { t } = useTranslation('search');
  const { data, error, isFetching, refetch } = useCallableQuery(
    getDashboardContract,
    { unitId: unit?.unitId },
  );
  useRefetchOnFocus(refetch);
  const placeholder = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <SkeletonList />
  );
  return (
    <Screen
      fullWidth
      title={t('dashboard.title')}
      subtitle={unit?.unitName}
      onBack={onBack}
      actions={
        <IconButton
          icon="refresh"
          label={t('dashboard.refresh')}
          busy={isFetching}
          onPress={refetch}
        />
      }
    >
      {data ? (
        <>
          <ErrorNotice error={error} onRetry={refetch} />
          <DashboardFigures dashboard={data} unit={unit} />
        </>
      ) : (
        placeholder
      )}
    </Screen>
  );
}

export function DashboardScreen() {
  return <DashboardView unit={null} />;
}

export function UnitDashboardScreen({
  navigation,
  route,
}: ScreenProps<'UnitDashboard'>) {
  return <DashboardView unit={route.params} onBack={navigation.goBack} />;
}
