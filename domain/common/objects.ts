import isEqual from 'fast-deep-equal';

/** The fields of `after` whose values differ from those in `before`. */
export function pickChangedFields<Document extends object>(
  before: Document,
  after: Document,
): Partial<Document> {
  const changedEntries = Object.entries(after).filter(
    ([field, value]) => !isEqual(value, before[field as keyof Document]),
  );
  return Object.fromEntries(changedEntries) as Partial<Document>;
}
