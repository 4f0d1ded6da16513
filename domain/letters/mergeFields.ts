export const MERGE_FIELDS = [
  'recipient',
  'organisation',
  'theirReference',
  'theirSubject',
  'theirDate',
  'receivedDate',
  'today',
  'signatory',
  'unit',
] as const;
export type MergeField = (typeof MERGE_FIELDS)[number];
export type MergeValues = Partial<Record<MergeField, string | null>>;

const PLACEHOLDER_PATTERN = /\{\{([^{}]*)\}\}/g;

export function toPlaceholder(field: MergeField): string {
  return `{{${field}}}`;
}

function findMergeField(name = ''): MergeField | undefined {
  return MERGE_FIELDS.find(
    field => field.toLowerCase() === name.trim().toLowerCase(),
  );
}

/** The field of each placeholder in `text`, or undefined for an unknown name. */
function listMergeFields(text: string): (MergeField | undefined)[] {
  return [...text.matchAll(PLACEHOLDER_PATTERN)].map(([, name]) =>
    findMergeField(name),
  );
}

export function hasMergeField(text: string): boolean {
  return listMergeFields(text).some(Boolean);
}

export function hasUnknownMergeField(text: string): boolean {
  return listMergeFields(text).includes(undefined);
}

/** A placeholder without a value stays, so that it can be filled later or noticed. */
export function fillMergeFields(text: string, values: MergeValues): string {
  return text.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) => {
    const field = findMergeField(name);
    return (field && values[field]?.trim()) || placeholder;
  });
}
