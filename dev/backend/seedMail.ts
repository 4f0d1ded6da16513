import { randomUUID } from 'node:crypto';
import { splitIntoChunks } from '../../domain/common/arrays';
import {
  addCalendarDays,
  getDateInTimeZone,
} from '../../domain/common/calendar';
import {
  buildReference,
  getReferenceSeries,
} from '../../domain/common/reference';
import { createUnsavedItem } from '../../domain/mail/createUnsavedItem';
import { changeMail } from '../../domain/mail/MailChange';
import type { MailItem } from '../../domain/mail/MailItem';
import { registrationSchema } from '../../domain/mail/schemas';
import type { Site } from '../../domain/organisation/Site';
import type { Unit } from '../../domain/organisation/Unit';
import { indexMailChange } from '../../domain/search/SearchEntry';
import { stageMailChanges } from '../../functions/src/mail/stageMailChanges';
import { createWorkContext } from '../../functions/src/runtime/Services';
import { buildUser } from './builders';
import { buildRegistration } from './createMailClient';
import type { Backend } from './startBackend';

const REGISTRAR = buildUser(null, { role: 'clerk' });

/** A stored item of `unit` with any `fields`, with its readers and search tokens derived. */
export function buildMailItem(
  site: Site,
  unit: Unit,
  sequence: number,
  fields: Partial<MailItem> = {},
): MailItem {
  const { receivedAt = Date.now(), direction = 'in' } = fields;
  const origin = { caller: REGISTRAR, now: receivedAt };
  const item = createUnsavedItem(origin, {
    id: randomUUID(),
    ...registrationSchema.parse(buildRegistration(unit.id, { receivedAt })),
    ...buildReference(
      getReferenceSeries(direction, site, receivedAt),
      sequence,
    ),
    siteId: site.id,
    timeZone: site.timeZone,
    ownerUnitName: unit.name,
    unitPath: unit.path,
    responsibleUnitId: unit.managerUserId ? unit.id : null,
    dueDate: addCalendarDays(getDateInTimeZone(receivedAt, site.timeZone), 10),
    ...fields,
  });
  return indexMailChange(
    changeMail(origin, item, {}, { action: 'register' }),
    [],
  ).after;
}

/** Writes items and their derived documents directly, for data sets too large to register one by one. */
export async function seedMail(
  { services, firestore }: Backend,
  items: MailItem[],
): Promise<void> {
  const context = createWorkContext({ ...services, firestore });
  for (const chunk of splitIntoChunks(items, 100)) {
    const batch = firestore.batch();
    stageMailChanges(
      context,
      batch,
      chunk.map(after => ({ before: null, after, events: [] })),
    );
    await batch.commit();
  }
}
