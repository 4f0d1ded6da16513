import { useTranslation } from 'react-i18next';
import { Notice, ProgressBar } from '../../components/ui';
import { useJob } from '../../hooks/useJob';
import { useErrorText } from '../../i18n/useErrorText';

/** The progress of a server job, or the cause of its failure with a button that resumes it. */
export function JobProgress({
  jobId,
  title,
}: {
  jobId: string;
  title: string;
}) {
  const { t } = useTranslation('admin');
  const { describeError } = useErrorText();
  const { job, error, retry } = useJob(jobId);
  if (error) {
    return (
      <Notice
        tone="danger"
        title={title}
        message={describeError(error)}
        action={{ label: t('jobs.resume'), onPress: retry }}
      />
    );
  }
  const { doneCount = 0, totalCount = null } = job ?? {};
  return (
    <Notice
      icon="progress-clock"
      title={title}
      message={
        totalCount
          ? t('jobs.progress', { doneCount, totalCount })
          : t('jobs.starting')
      }
    >
      <ProgressBar
        tone="info"
        label={title}
        progress={totalCount ? doneCount / totalCount : 0}
      />
    </Notice>
  );
}
