import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import {
  Columns,
  EmptyState,
  ErrorNotice,
  Screen,
  SkeletonList,
  Stack,
} from '../../components/ui';
import { useRegisterJobs } from '../../hooks/useRegisterJobs';
import { useLayout } from '../../theme/useLayout';
import { RegisterExportCard } from './RegisterExportCard';
import { RegisterForm } from './RegisterForm';

const MIN_COLUMN_WIDTH = 360;

function RegisterExports() {
  const { t } = useTranslation('reports');
  const { jobs, error, retry } = useRegisterJobs();

  if (error) {
    return <ErrorNotice error={error} onRetry={retry} />;
  }
  if (!jobs) {
    return <SkeletonList rowCount={2} />;
  }
  if (jobs.length === 0) {
    return (
      <EmptyState
        icon="book-open-outline"
        tone="neutral"
        title={t('exports.empty')}
        message={t('exports.emptyHint')}
      />
    );
  }
  return jobs.map(job => <RegisterExportCard key={job.id} job={job} />);
}

export function RegisterBookScreen() {
  const { t } = useTranslation('reports');
  const { isWide } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const formHeightRef = useRef(0);

  // In a narrow window the new export is below the form.
  const scrollToExports = () =>
    scrollRef.current?.scrollTo({ y: isWide ? 0 : formHeightRef.current });

  return (
    <Screen fullWidth title={t('title')} scrollRef={scrollRef}>
      <Columns minColumnWidth={MIN_COLUMN_WIDTH}>
        <Stack
          onLayout={({ nativeEvent }) => {
            formHeightRef.current = nativeEvent.layout.height;
          }}
        >
          <RegisterForm onStarted={scrollToExports} />
        </Stack>
        <Stack>
          <RegisterExports />
        </Stack>
      </Columns>
    </Screen>
  );
}
