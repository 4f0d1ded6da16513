import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  REPORT_GROUPS,
  type ImportReport,
  type ReportedRow,
  type ReportGroup,
} from '../../../../domain/admin/import/ImportReport';
import {
  Button,
  Columns,
  Section,
  Stack,
  StatTile,
  Text,
} from '../../../components/ui';
import { useErrorText } from '../../../i18n/useErrorText';
import { useFormatters } from '../../../i18n/useFormatters';
import { useChangeText } from '../audit/useChangeText';

const FIRST_PAGE_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 50;
const MIN_TILE_WIDTH = 140;

const TILES = [
  { outcome: 'added', tone: 'success' },
  { outcome: 'changed', tone: 'info' },
  { outcome: 'unchanged', tone: 'neutral' },
  { outcome: 'refused', tone: 'danger' },
] as const;

interface ReportProps {
  report: ImportReport;
  /** `planned` for a dry run. */
  tense: 'planned' | 'done';
}

function ReportRow({ row, group }: { row: ReportedRow; group: ReportGroup }) {
  const { t } = useTranslation('admin');
  const { describeDetails } = useErrorText();
  const { describeChange } = useChangeText();
  const problem =
    group === 'refused' || group === 'incomplete' ? row.problem : null;
  const location = [
    t('import.row', { rowNumber: row.rowNumber }),
    problem?.column,
    problem?.value &&
      problem.value !== row.label &&
      t('import.cell', { value: problem.value }),
  ];
  return (
    <Stack accessible gap="xxs">
      <Text variant="eyebrow" color="muted">
        {location.filter(Boolean).join(' · ')}
      </Text>
      {row.label ? <Text>{row.label}</Text> : null}
      {problem && (
        <Text
          variant="bodySmall"
          tone={group === 'refused' ? 'danger' : 'warning'}
        >
          {describeDetails(problem)}
        </Text>
      )}
      {row.changes.map(change => (
        <Text key={change.field} variant="bodySmall" color="secondary">
          {'after' in change
            ? describeChange(change)
            : t(`fields.${change.field}`)}
        </Text>
      ))}
    </Stack>
  );
}

function GroupSection({
  report,
  tense,
  group,
}: ReportProps & { group: ReportGroup }) {
  const { t } = useTranslation(['admin', 'common']);
  const [shownCount, setShownCount] = useState(FIRST_PAGE_ROW_COUNT);
  const rows = report.rows[group];
  const hasMore = shownCount < rows.length;
  const unlistedCount = report.counts[group] - rows.length;
  return (
    <Section title={t(`import.${tense}.${group}`)}>
      {rows.slice(0, shownCount).map(row => (
        <ReportRow key={row.rowNumber} row={row} group={group} />
      ))}
      {hasMore && (
        <Button
          variant="text"
          label={t('common:list.loadMore')}
          onPress={() => setShownCount(shownCount + PAGE_ROW_COUNT)}
        />
      )}
      {!hasMore && unlistedCount > 0 && (
        <Text variant="bodySmall" color="muted">
          {t('import.unlisted', { count: unlistedCount })}
        </Text>
      )}
    </Section>
  );
}

export function ImportReportView({ report, tense }: ReportProps) {
  const { t } = useTranslation('admin');
  const { formatNumber } = useFormatters();
  return (
    <>
      <Columns minColumnWidth={MIN_TILE_WIDTH}>
        {TILES.map(({ outcome, tone }) => (
          <StatTile
            key={outcome}
            tone={tone}
            label={t(`import.${tense}.${outcome}`)}
            value={formatNumber(report.counts[outcome])}
          />
        ))}
      </Columns>
      {REPORT_GROUPS.filter(group => report.counts[group] > 0).map(group => (
        <GroupSection key={group} report={report} tense={tense} group={group} />
      ))}
    </>
  );
}
