import type { WorkCalendar } from '../common/calendar';
import { DomainError, type ErrorCode } from '../common/DomainError';
import type { Language } from '../common/Preferences';
import {
  calendarDateSchema,
  createTextSchema,
  parseInput,
} from '../common/schemas';
import { MAX_ATTACHMENT_COUNT } from '../files/StagedUpload';
import {
  listFileKeys,
  toDateRange,
  toFileKeys,
  toText,
  type DateRange,
  type FormInput,
  type InputPath,
} from './FormInput';
import type { FieldValue, FormContent } from './FormRequest';
import {
  findPeriodField,
  type FieldDef,
  type FieldType,
  type FormLayout,
} from './FormTemplate';
import { IssueCollector, type Issue } from './IssueCollector';
import { buildLeave } from './leave';
import { parseNumber, toNumberText } from './numbers';
import { parsePurchase } from './purchase';

export const MAX_TEXT_LENGTH = 5_000;
/** Keeps a submitted form, with its copy of the template, under Firestore's 1 MiB. */
const MAX_TOTAL_TEXT_LENGTH = 150_000;

const textSchema = createTextSchema(MAX_TEXT_LENGTH);

const REQUIRED_CODES: Record<FieldType, ErrorCode> = {
  text: 'common.required',
  number: 'common.required',
  date: 'common.invalidDate',
  daterange: 'forms.datesRequired',
  choice: 'forms.choiceRequired',
  attachment: 'forms.fileRequired',
};

interface ValidationContext {
  /** Decides how an ambiguous number is read. */
  language: Language;
  site: WorkCalendar & { currency: string };
}

function parseBoundedNumber(
  { min, max }: FieldDef,
  text: string,
  language: Language,
): number {
  const value = parseNumber(text, language);
  if (min !== null && value < min) {
    throw new DomainError('forms.belowMin', {
      min: toNumberText(min, language),
    });
  }
  if (max !== null && value > max) {
    throw new DomainError('forms.aboveMax', {
      max: toNumberText(max, language),
    });
  }
  return value;
}

/** Returns null if neither date is chosen. Throws a DomainError for an incomplete or reversed range. */
export function parseDateRange(value: unknown): DateRange | null {
  const { startDate, endDate } = toDateRange(value);
  if (!startDate && !endDate) {
    return null;
  }
  if (!startDate || !endDate) {
    throw new DomainError('forms.datesRequired');
  }
  if (endDate < startDate) {
    throw new DomainError('common.endBeforeStart');
  }
  return { startDate, endDate };
}

function parseOptionalValue(
  field: FieldDef,
  value: unknown,
  language: Language,
): FieldValue {
  const text = toText(value).trim();
  switch (field.type) {
    case 'text':
      return text ? parseInput(textSchema, text) : null;
    case 'number':
      return text ? parseBoundedNumber(field, text, language) : null;
    case 'date':
      return text ? parseInput(calendarDateSchema, text) : null;
    case 'daterange':
      return parseDateRange(value);
    case 'choice':
      return field.options?.includes(text) ? text : null;
    case 'attachment': {
      const fileKeys = toFileKeys(value);
      return fileKeys.length > 0 ? fileKeys : null;
    }
  }
}

function parseValue(
  field: FieldDef,
  input: unknown,
  language: Language,
): FieldValue {
  const value = parseOptionalValue(field, input, language);
  if (value === null && field.required) {
    throw new DomainError(REQUIRED_CODES[field.type]);
  }
  return value;
}

/** Checks the limits that all fields of `type` share. */
function assertSharedLimit(
  type: FieldType,
  values: FormContent['values'],
): void {
  if (
    type === 'attachment' &&
    listFileKeys(values).length > MAX_ATTACHMENT_COUNT
  ) {
    throw new DomainError('files.countExceeded');
  }
  const texts = Object.values(values).filter(
    value => typeof value === 'string',
  );
  if (type === 'text' && texts.join('').length > MAX_TOTAL_TEXT_LENGTH) {
    throw new DomainError('common.tooLong');
  }
}

/** Validates on the device and on the server. `issues` are in screen order, and `content` is complete only if there are none. */
export function validateForm(
  { kind, fields }: FormLayout,
  input: FormInput,
  { language, site }: ValidationContext,
): { content: FormContent; issues: Issue<InputPath>[] } {
  const collector = new IssueCollector<InputPath>();
  const content: FormContent = { values: {}, leave: null, purchase: null };
  if (kind === 'purchase') {
    content.purchase = parsePurchase(
      input.lines,
      { language, currency: site.currency },
      collector,
    );
  }
  const leaveField = kind === 'leave' ? findPeriodField(fields) : undefined;
  for (const field of fields) {
    collector.runParser(`values.${field.key}`, () => {
      const value = parseValue(field, input.values[field.key], language);
      content.values[field.key] = value;
      if (value !== null) {
        assertSharedLimit(field.type, content.values);
      }
      if (field === leaveField) {
        content.leave = buildLeave(
          { ...toDateRange(value), ...input.halfDays },
          site,
        );
      }
    });
  }
  return { content, issues: collector.issues };
}
