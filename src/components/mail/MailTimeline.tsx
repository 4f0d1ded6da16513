import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { removeDuplicates } from '../../../domain/common/arrays';
import { describeEvent } from '../../../domain/mail/describeEvent';
import type { RoutingEvent } from '../../../domain/mail/RoutingEvent';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Button, Text, Timeline, type TimelineEntry } from '../ui';
import { EVENT_APPEARANCES } from './eventAppearance';
import { FieldChangeList } from './FieldChangeList';
import { foldViews, type EventGroup } from './foldViews';

function ViewList({ views }: { views: EventGroup }) {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded) {
    return (
      <Button
        variant="text"
        label={t('timeline.showViews', { viewCount: views.length })}
        onPress={() => setIsExpanded(true)}
        style={styles.expandButton}
      />
    );
  }
  return views.map(view => (
    <Text
      key={view.id}
      variant="bodySmall"
      color="secondary"
    >{`${view.fromUserName} · ${formatDateTime(view.at)}`}</Text>
  ));
}

interface MailTimelineProps {
  /** Oldest first. They are shown newest first. */
  events: readonly RoutingEvent[];
  timeZone: string;
}

export function MailTimeline({ events, timeZone }: MailTimelineProps) {
  const { t } = useTranslation(['mail', 'common', 'approvals']);
  const { formatDateTime } = useFormatters();

  const describeActor = (group: EventGroup) => {
    const name = removeDuplicates(
      group.map(event => event.fromUserName ?? t('common:appName')),
    ).join(', ');
    const principal = group[0].onBehalfOfName;
    return principal ? t('approvals:onBehalfOf', { name, principal }) : name;
  };

  const buildEntry = (group: EventGroup): TimelineEntry => {
    const [event] = group;
    return {
      id: event.id,
      ...EVENT_APPEARANCES[event.action],
      title: describeEvent(t, event, describeActor(group)),
      caption: [formatDateTime(event.at), event.relatedReference]
        .filter(Boolean)
        .join(' · '),
      comment: event.isView ? null : event.comment,
      detail:
        group.length > 1 ? (
          <ViewList views={group} />
        ) : (
          <FieldChangeList changes={event.changes} timeZone={timeZone} />
        ),
    };
  };

  return (
    <Timeline entries={foldViews([...events].reverse()).map(buildEntry)} />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  expandButton: { alignSelf: 'flex-start', marginStart: -spacing.smd },
}));
