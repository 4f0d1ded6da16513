const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const OVERSIZED_TEXT = 'x'.repeat(100_001);
const OVERSIZED_ARRAY_LENGTH = 1_001;

export interface Mutation {
  /** The dotted path of the replaced value. */
  path: string;
  input: unknown;
}

export type ListReplacements = (value: unknown, path: string) => unknown[];

export const listMalformedValues: ListReplacements = (value, path) => {
  if (path === '') {
    return [null, 'text', []];
  }
  if (typeof value === 'string' && DATE_PATTERN.test(value)) {
    return ['2027-02-30', '0000-01-01', '9999-12-31'];
  }
  if (/(Id|Ids\.0|\.id)$/.test(path)) {
    return ['users/other', '__name__'];
  }
  return [typeof value === 'object' ? true : { unexpected: true }];
};

export const listOversizedValues: ListReplacements = value => {
  if (Array.isArray(value)) {
    return [Array(OVERSIZED_ARRAY_LENGTH).fill(value[0] ?? null)];
  }
  if (typeof value === 'string') {
    return [OVERSIZED_TEXT];
  }
  return typeof value === 'number' ? [Number.MAX_VALUE] : [];
};

/** Copies of `value` with one replacement each, at any depth. Of an array, only the first element is visited. */
export function listMutations(
  value: unknown,
  listReplacements: ListReplacements,
  path = '',
): Mutation[] {
  const mutations = listReplacements(value, path).map(input => ({
    path,
    input,
  }));
  if (typeof value !== 'object' || value === null) {
    return mutations;
  }
  const entries = Object.entries(
    Array.isArray(value) ? value.slice(0, 1) : value,
  );
  for (const [key, child] of entries) {
    for (const mutation of listMutations(
      child,
      listReplacements,
      `${path}.${key}`,
    )) {
      mutations.push({
        path: mutation.path,
        input: Object.assign(structuredClone(value), { [key]: mutation.input }),
      });
    }
  }
  return mutations;
}
