import { z } from 'zod';
import { removeDuplicates } from '../../common/arrays';
import type { ErrorCode } from '../../common/DomainError';
import type { Language } from '../../common/Preferences';
import { createLineSchema, emailSchema } from '../../common/schemas';
import { splitWords } from '../../common/text';
import { parseDateCell } from '../../csv/parseDateCell';
import type { Role } from '../../organisation/User';
import { MAX_NAME_LENGTH, siteCodeSchema } from '../schemas';

const LIST_SEPARATOR_PATTERN = /[,;|/+&\n]|\s(?:and|et)\s/i;
/** A space separates dates only between digits, so "25 Dec 2027" stays whole. */
const DATE_SEPARATOR_PATTERN = /[,;|\n]|(?<=\d) +(?=\d)/;

/** Reads one of several spellings, ignoring case, accents and punctuation. */
function createKeywordSchema<Value>(
  spellings: [Value, ...string[]][],
  errorCode: ErrorCode,
) {
  const valuesBySpelling = new Map(
    spellings.flatMap(([value, ...words]) =>
      words.map(word => [word, value] as const),
    ),
  );
  return z.string().transform((cell, context) => {
    const value =
      valuesBySpelling.get(cell) ??
      valuesBySpelling.get(splitWords(cell).join(' '));
    if (value === undefined) {
      context.addIssue({ code: 'custom', message: errorCode });
      return z.NEVER;
    }
    return value;
  });
}

function createListSchema<Item>(
  itemSchema: z.ZodType<Item, string>,
  separator: RegExp,
) {
  return z
    .string()
    .transform(cell =>
      cell
        .split(separator)
        .map(part => part.trim())
        .filter(Boolean),
    )
    .pipe(z.array(itemSchema))
    .transform(removeDuplicates);
}

/** Reads an empty or missing cell as undefined, which keeps the stored value. */
export function createSkippableSchema<Output>(
  schema: z.ZodType<Output, string>,
) {
  return z
    .string()
    .optional()
    .transform(cell => cell || undefined)
    .pipe(schema.optional());
}

export const booleanCellSchema = createSkippableSchema(
  createKeywordSchema(
    [
      [
        true,
        'yes',
        'y',
        'true',
        '1',
        'x',
        'active',
        'enabled',
        'oui',
        'o',
        'vrai',
        'actif',
      ],
      [
        false,
        'no',
        'n',
        'false',
        '0',
        'inactive',
        'disabled',
        'non',
        'faux',
        'inactif',
      ],
    ],
    'admin.unknownBoolean',
  ),
);

export const roleCellSchema = createKeywordSchema<Role>(
  [
    ['admin', 'admin', 'administrator', 'administrateur', 'administratrice'],
    [
      'clerk',
      'clerk',
      'registry clerk',
      'agent du courrier',
      'agent du bureau d ordre',
    ],
    ['manager', 'manager', 'responsable'],
    ['processor', 'processor', 'agent traitant', 'instructeur', 'instructrice'],
    ['employee', 'employee', 'employe'],
  ],
  'admin.unknownRole',
);

export const languageCellSchema = createKeywordSchema<Language>(
  [
    ['en', 'en', 'english', 'anglais'],
    ['fr', 'fr', 'french', 'francais'],
  ],
  'admin.unknownLanguage',
);

/** Indexed by day of the week, where 0 is Sunday. */
export const WEEKDAY_SPELLINGS = [
  ['sunday', 'sun', 'dimanche', 'dim'],
  ['monday', 'mon', 'lundi', 'lun'],
  ['tuesday', 'tue', 'mardi', 'mar'],
  ['wednesday', 'wed', 'mercredi', 'mer'],
  ['thursday', 'thu', 'jeudi', 'jeu'],
  ['friday', 'fri', 'vendredi', 'ven'],
  ['saturday', 'sat', 'samedi', 'sam'],
] as const;

export const weekdaysCellSchema = createListSchema(
  createKeywordSchema<number>(
    WEEKDAY_SPELLINGS.map((words, day) => [day, ...words]),
    'admin.unknownWeekday',
  ),
  new RegExp(`${LIST_SEPARATOR_PATTERN.source}|\\s`, 'i'),
);

export const rolesCellSchema = createListSchema(
  roleCellSchema,
  LIST_SEPARATOR_PATTERN,
);

export const siteCodesCellSchema = createListSchema(
  siteCodeSchema,
  /[,;|/+&\s]/,
);

export const datesCellSchema = createListSchema(
  z.string().transform(parseDateCell).pipe(z.string('admin.ambiguousDate')),
  DATE_SEPARATOR_PATTERN,
);

/** Also reads `Name <address>` and `mailto:address`, as pasted from a mail program. */
export const emailCellSchema = z
  .string()
  .transform(
    cell =>
      /^[^<>]*<([^<>]+)>$/.exec(cell)?.[1] ?? cell.replace(/^mailto:/i, ''),
  )
  .pipe(emailSchema);

export function formatBoolean(value: boolean): string {
  return value ? 'yes' : 'no';
}

/** Reads an empty cell as null, which clears the stored value. */
export function createClearableSchema<Output>(
  schema: z.ZodType<Output, string>,
) {
  return z
    .string()
    .transform(cell => cell || null)
    .pipe(schema.nullable())
    .optional();
}

export const unitReferenceCellSchema = createLineSchema(
  'HQ1 / '.length + MAX_NAME_LENGTH,
);
