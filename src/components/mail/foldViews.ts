import type { RoutingEvent } from '../../../domain/mail/RoutingEvent';

/** One event, or a run of consecutive views. */
export type EventGroup = [RoutingEvent, ...RoutingEvent[]];

export function foldViews(events: readonly RoutingEvent[]): EventGroup[] {
  const groups: EventGroup[] = [];
  for (const event of events) {
    const previousGroup = groups[groups.length - 1];
    if (event.isView && previousGroup?.[0].isView) {
      previousGroup.push(event);
    } else {
      groups.push([event]);
    }
  }
  return groups;
}
