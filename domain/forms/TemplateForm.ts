import type { ApprovalStep } from '../approvals/ApprovalStep';
import { removeDuplicates } from '../common/arrays';
import { isErrorCode } from '../common/DomainError';
import type { Language } from '../common/Preferences';
import {
  templateDefinitionSchema,
  type FieldDef,
  type TemplateDefinition,
} from './FormTemplate';
import { IssueCollector, type Issue } from './IssueCollector';
import { parseAmountMinor, toAmountText } from './money';
import { parseNumber, toNumberText } from './numbers';

export interface FieldForm extends Pick<
  FieldDef,
  'key' | 'label' | 'type' | 'required'
> {
  /** One option on each line. */
  options: string;
  min: string;
  max: string;
}

export interface StepForm extends ApprovalStep {
  /** Replaces `aboveAmountMinor` while the template is edited. */
  threshold?: string;
}

/** A template as an admin types it. */
export interface TemplateForm extends Omit<
  TemplateDefinition,
  'fields' | 'steps'
> {
  fields: FieldForm[];
  steps: StepForm[];
}

export function toTemplateForm(
  definition: TemplateDefinition,
  language: Language,
): TemplateForm {
  const toBoundText = (bound: number | null) =>
    bound === null ? '' : toNumberText(bound, language);
  const { currency } = definition;
  return {
    ...definition,
    fields: definition.fields.map(field => ({
      ...field,
      options: field.options?.join('\n') ?? '',
      min: toBoundText(field.min),
      max: toBoundText(field.max),
    })),
    steps: definition.steps.map(step => ({
      ...step,
      threshold:
        step.aboveAmountMinor === null
          ? ''
          : toAmountText(step.aboveAmountMinor, { language, currency }),
    })),
  };
}

/** Null if `amountFieldKey` no longer names a number field. */
export function getAmountFieldKey({
  kind,
  fields,
  amountFieldKey,
}: Pick<TemplateForm, 'kind' | 'fields' | 'amountFieldKey'>): string | null {
  return kind !== 'purchase' &&
    fields.some(({ key, type }) => key === amountFieldKey && type === 'number')
    ? amountFieldKey
    : null;
}

function parseField(
  field: FieldForm,
  order: number,
  language: Language,
  collector: IssueCollector,
): FieldDef {
  const parseBound = (name: 'min' | 'max') =>
    field.type === 'number' && field[name].trim()
      ? collector.runParser(`fields.${order}.${name}`, () =>
          parseNumber(field[name], language),
        )
      : null;
  const options = field.options
    .split('\n')
    .map(option => option.trim())
    .filter(Boolean);
  return {
    ...field,
    order,
    options: field.type === 'choice' ? removeDuplicates(options) : null,
    min: parseBound('min'),
    max: parseBound('max'),
  };
}

/** `definition` is fit for a preview even if there are `issues`, and for saving if there are none. */
export function parseTemplateForm(
  form: TemplateForm,
  language: Language,
): { definition: TemplateDefinition; issues: Issue[] } {
  const collector = new IssueCollector();
  const amountFieldKey = getAmountFieldKey(form);
  const hasAmount = form.kind === 'purchase' || amountFieldKey !== null;
  const fields = form.fields.map((field, index) =>
    parseField(field, index, language, collector),
  );
  const steps = form.steps.map(({ kind, unitId, threshold = '' }, index) => ({
    kind,
    unitId,
    aboveAmountMinor:
      hasAmount && threshold.trim()
        ? collector.runParser(`steps.${index}.threshold`, () =>
            parseAmountMinor(threshold, { language, currency: form.currency }),
          )
        : null,
  }));
  const definition = { ...form, fields, steps, amountFieldKey };
  const schemaIssues =
    templateDefinitionSchema.safeParse(definition).error?.issues ?? [];
  const issues = schemaIssues.map(({ path, message }): Issue => ({
    // All options of a field share one input, so the option's index is dropped.
    path: path.slice(0, 3).join('.'),
    code: isErrorCode(message) ? message : 'common.invalidInput',
    params: {},
  }));
  return { definition, issues: [...issues, ...collector.issues] };
}
