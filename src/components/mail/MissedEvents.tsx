import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../ui';
import { MailTimeline } from './MailTimeline';

/** After a conflict: what others did while the user was typing. */
export function MissedEvents(props: ComponentProps<typeof MailTimeline>) {
  const { t } = useTranslation('mail');
  return (
    props.events.length > 0 && (
      <Section
        title={t('conflict.title')}
        description={t('conflict.description')}
      >
        <MailTimeline {...props} />
      </Section>
    )
  );
}
