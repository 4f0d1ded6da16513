import * as logger from 'firebase-functions/logger';
import { DAY_MS, type CalendarDate } from '../../../domain/common/calendar';
import { defineCollection } from '../../../domain/common/collection';
import {
  DEFAULT_PREFERENCES,
  PREFERENCES,
  type Language,
} from '../../../domain/common/Preferences';
import type { User } from '../../../domain/organisation/User';
import { getDocumentRef } from '../runtime/collections';
import type { WorkContext } from '../runtime/Services';
import { composeDigest } from './composeDigest';
import { loadDigest } from './loadDigest';

/** The last digest sent to a user. The document id is the user id. */
const SENT_DIGESTS = defineCollection<{ date: CalendarDate }>('sentDigests');

/** Sends at most one digest for `today`: it is recorded before it is sent. */
export async function sendDigest(
  context: WorkContext,
  user: User,
  today: CalendarDate,
  siteLanguage: Language,
): Promise<void> {
  const { firestore, mailer, reader, now } = context;
  const [storedPreferences, lastDigest] = await Promise.all([
    reader.find(PREFERENCES, user.id),
    reader.find(SENT_DIGESTS, user.id),
  ]);
  const preferences = {
    ...DEFAULT_PREFERENCES,
    language: siteLanguage,
    ...storedPreferences,
  };
  if (
    !preferences.isDigestEnabled ||
    (lastDigest && lastDigest.date >= today)
  ) {
    return;
  }
  const digest = await loadDigest(context, user, {
    today,
    since: now - DAY_MS,
  });
  const message = composeDigest(digest, preferences.language, now);
  if (!message) {
    return;
  }
  await getDocumentRef(firestore, SENT_DIGESTS, user.id).set({ date: today });
  const outcome = await mailer.send({
    ...message,
    to: { name: user.displayName, address: user.email },
    fromName: 'Chancery',
    isAutomatic: true,
  });
  if (outcome.state !== 'sent') {
    logger.warn(
      `Digest not delivered: userId=${user.id} state=${outcome.state}`,
    );
  }
}
