import { useTranslation } from 'react-i18next';
import type { Unit } from '../../../../domain/organisation/Unit';
import { Chip, ListRow } from '../../../components/ui';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function UnitRow({
  unit,
  showsSite,
}: {
  unit: Unit;
  showsSite: boolean;
}) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const managerLabel =
    unit.active && (unit.managerName ?? t('units.noManager'));
  return (
    <ListRow
      title={unit.name}
      subtitle={[managerLabel, showsSite && unit.siteName]
        .filter(Boolean)
        .join(' · ')}
      trailing={unit.active ? undefined : <Chip label={t('units.retired')} />}
      onPress={() => navigation.navigate('UnitEditor', { unitId: unit.id })}
    />
  );
}
