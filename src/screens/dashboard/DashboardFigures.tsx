import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type {
  Dashboard,
  Figure,
  UnitOverdue,
} from '../../../domain/dashboard/contracts';
import { CLOSING_WINDOW_DAY_COUNT } from '../../../domain/dashboard/UnitStatistics';
import type { MailStatus } from '../../../domain/mail/MailItem';
import { BarRow } from '../../components/dashboard/BarRow';
import { WeeklyChart } from '../../components/dashboard/WeeklyChart';
import { STATUS_TONES } from '../../components/mail/mailAppearance';
import { Columns, EmptyState, Section, StatTile } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../i18n/useFormatters';
import { OverdueByUnit } from './OverdueByUnit';

const MIN_TILE_WIDTH = 150;
const MIN_CHART_WIDTH = 320;
const TILE_STATUSES = [
  { status: 'registered', icon: 'inbox-arrow-down-outline' },
  { status: 'awaiting_approval', icon: 'stamper' },
] as const;

export type DashboardUnit = Pick<UnitOverdue, 'unitId' | 'unitName'>;

export function DashboardFigures({
  dashboard,
  unit,
}: {
  dashboard: Dashboard;
  unit: DashboardUnit | null;
}) {
  const { t } = useTranslation(['search', 'mail']);
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const { statusCounts, averageDaysToClose } = dashboard;
  const maxStatusCount = Math.max(...statusCounts.map(({ count }) => count));

  const openFigure = (title: string, figure: Figure) =>
    navigation.push('FigureList', { ...figure, ...unit, title, depth: 'tree' });
  const openStatus = (status: MailStatus) =>
    openFigure(t(`mail:status.${status}`), { kind: 'status', status });

  if (maxStatusCount === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('dashboard.empty')}
        message={t('dashboard.emptyHint')}
      />
    );
  }
  return (
    <>
      <Columns minColumnWidth={MIN_TILE_WIDTH}>
        <StatTile
          tone="danger"
          icon="clock-alert-outline"
          label={t('dashboard.overdue')}
          value={formatNumber(dashboard.overdueCount)}
          caption={t('dashboard.overdueCaption')}
          onPress={() =>
            openFigure(t('dashboard.overdue'), { kind: 'overdue' })
          }
        />
        {TILE_STATUSES.map(({ status, icon }) => (
          <StatTile
            key={status}
            tone={STATUS_TONES[status]}
            icon={icon}
            label={t(`mail:status.${status}`)}
            value={formatNumber(
              statusCounts.find(row => row.status === status)?.count ?? 0,
            )}
            caption={t(`dashboard.statusCaption.${status}`)}
            onPress={() => openStatus(status)}
          />
        ))}
        <StatTile
          tone="success"
          icon="timer-check-outline"
          label={t('dashboard.averageDays')}
          value={
            averageDaysToClose === null
              ? '–'
              : formatNumber(averageDaysToClose, 1)
          }
          caption={t('dashboard.closedCaption', {
            count: dashboard.recentlyClosedCount,
            days: CLOSING_WINDOW_DAY_COUNT,
          })}
          onPress={() =>
            openFigure(t('dashboard.recentlyClosed'), {
              kind: 'recentlyClosed',
            })
          }
        />
      </Columns>
      <Columns minColumnWidth={MIN_CHART_WIDTH}>
        <Section title={t('dashboard.byStatus')}>
          <View>
            {statusCounts.map(({ status, count }) => (
              <BarRow
                key={status}
                label={t(`mail:status.${status}`)}
                tone={STATUS_TONES[status]}
                count={count}
                maxCount={maxStatusCount}
                onPress={() => openStatus(status)}
              />
            ))}
          </View>
        </Section>
        <OverdueByUnit rows={dashboard.overdueByUnit} />
      </Columns>
      <Section title={t('dashboard.byWeek')}>
        <WeeklyChart
          weeks={dashboard.weeks}
          onSelect={(direction, { startDate }, title) =>
            openFigure(title, { kind: 'week', direction, startDate })
          }
        />
      </Section>
    </>
  );
}
