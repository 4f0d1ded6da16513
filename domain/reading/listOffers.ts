import { isPresent } from '../common/arrays';
import type { Suggestions } from './fields/suggestFields';

const SUGGESTED_FIELDS = [
  'subject',
  'correspondentName',
  'letterDate',
  'externalRef',
] as const;

/** A field of the registration form. */
export type SuggestedField = (typeof SUGGESTED_FIELDS)[number];
export type FieldValues = Partial<Record<SuggestedField, string | null>>;

/** A suggestion, with whether the form can take it. */
export interface Offer {
  field: SuggestedField;
  value: string;
  /** `blocked` means that the field holds something that the user entered. */
  status: 'available' | 'accepted' | 'blocked';
}

export function listOffers(
  suggestions: Suggestions,
  values: FieldValues,
): Offer[] {
  const candidatesByField = {
    subject: [suggestions.subject],
    correspondentName: [suggestions.sender],
    letterDate: [suggestions.letterDate, suggestions.alternativeLetterDate],
    externalRef: [suggestions.externalRef],
  };
  return SUGGESTED_FIELDS.flatMap(field => {
    const candidates = candidatesByField[field].filter(isPresent);
    const currentValue = values[field]?.trim() ?? '';
    const isReplaceable =
      currentValue === '' || candidates.includes(currentValue);
    return candidates.map((value): Offer => {
      if (value === currentValue) {
        return { field, value, status: 'accepted' };
      }
      return { field, value, status: isReplaceable ? 'available' : 'blocked' };
    });
  });
}
