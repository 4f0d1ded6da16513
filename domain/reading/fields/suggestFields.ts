import type { CalendarDate } from '../../common/calendar';
import {
  MAX_EXTERNAL_REF_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SUBJECT_LENGTH,
} from '../../mail/schemas';
import type { TextLine } from '../layout';
import { findExternalRef } from './findExternalRef';
import { findLetterDate } from './findLetterDate';
import { findSender } from './findSender';
import { findLabelledSubject } from './findSubject';
import { findTitle } from './findTitle';

export interface Suggestions {
  subject: string | null;
  letterDate: CalendarDate | null;
  /** Set when `letterDate` is the day-first reading of a date such as 03/04/2026. */
  alternativeLetterDate: CalendarDate | null;
  sender: string | null;
  externalRef: string | null;
}

export const NO_SUGGESTIONS: Suggestions = {
  subject: null,
  letterDate: null,
  alternativeLetterDate: null,
  sender: null,
  externalRef: null,
};

/** Removes a form's ruled line from the end of `text`, and fits it to its field. */
function cleanValue(text: string | null, maxLength: number): string | null {
  return text?.slice(0, maxLength).replace(/[\s_]+$/, '') || null;
}

/** `lines` are the first page's, in reading order. */
export function suggestFields(lines: TextLine[]): Suggestions {
  const dateMatch = findLetterDate(lines);
  const sender = findSender(lines);
  const subject =
    findLabelledSubject(lines) ??
    findTitle(lines.filter(({ text }) => text !== sender));
  return {
    subject: cleanValue(subject, MAX_SUBJECT_LENGTH),
    letterDate: dateMatch?.date ?? null,
    alternativeLetterDate: dateMatch?.alternativeDate ?? null,
    sender: cleanValue(sender, MAX_NAME_LENGTH),
    externalRef: cleanValue(findExternalRef(lines), MAX_EXTERNAL_REF_LENGTH),
  };
}
