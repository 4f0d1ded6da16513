/** The fields of `after` whose values differ from those in `before`. Values must be JSON. */
export function pickChangedFields<Document extends object>(
  before: Document,
  after: Document,
): Partial<Document> {
  const changedEntries = Object.entries(after).filter(([field, value]) => {
    const previousValue = before[field as keyof Document];
    return (
      value !== previousValue &&
      JSON.stringify(value) !== JSON.stringify(previousValue)
    );
  });
  return Object.fromEntries(changedEntries) as Partial<Document>;
}
