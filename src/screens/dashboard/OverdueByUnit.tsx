import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { UnitOverdue } from '../../../domain/dashboard/contracts';
import { BarRow } from '../../components/dashboard/BarRow';
import { Button, IconButton, Section } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createThemedStyles } from '../../theme/createThemedStyles';

const PAGE_SIZE = 7;

export function OverdueByUnit({ rows }: { rows: UnitOverdue[] }) {
  const { t } = useTranslation(['search', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hasAnySubUnits = rows.some(row => row.hasSubUnits);
  return (
    <Section title={t('dashboard.byUnit')} style={styles.section}>
      <View>
        {rows
          .slice(0, visibleCount)
          .map(
            ({
              unitId,
              unitName,
              includesSubUnits,
              overdueCount,
              hasSubUnits,
            }) => (
              <BarRow
                key={unitId}
                tone="danger"
                label={unitName}
                count={overdueCount}
                maxCount={rows[0]?.overdueCount ?? 0}
                onPress={() =>
                  navigation.push('FigureList', {
                    title: t('dashboard.overdue'),
                    unitName,
                    unitId,
                    kind: 'overdue',
                    depth: includesSubUnits ? 'tree' : 'unit',
                  })
                }
                trailing={
                  hasSubUnits ? (
                    <IconButton
                      icon="file-tree-outline"
                      label={t('dashboard.openUnit', { name: unitName })}
                      onPress={() =>
                        navigation.push('UnitDashboard', { unitId, unitName })
                      }
                    />
                  ) : (
                    hasAnySubUnits && <View style={styles.spacer} />
                  )
                }
              />
            ),
          )}
      </View>
      {rows.length > visibleCount && (
        <Button
          variant="text"
          label={t('common:list.loadMore')}
          onPress={() => setVisibleCount(2 * visibleCount)}
        />
      )}
    </Section>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  section: { flexGrow: 1 },
  spacer: { width: sizes.touchTarget },
}));
