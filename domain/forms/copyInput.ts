import type { Language } from '../common/Preferences';
import type { FormInput, InputValue } from './FormInput';
import type { FieldValue, FormRequest } from './FormRequest';
import { toAmountText } from './money';
import { toNumberText } from './numbers';

function copyValue(value: FieldValue, language: Language): InputValue {
  if (Array.isArray(value)) {
    return [];
  }
  return typeof value === 'number'
    ? toNumberText(value, language)
    : (value ?? '');
}

/** The input of a new draft that repeats `form`. Files stay with `form`. */
export function copyInput(form: FormRequest, language: Language): FormInput {
  const values = Object.fromEntries(
    Object.entries<FieldValue>(form.values).map(([key, value]) => [
      key,
      copyValue(value, language),
    ]),
  );
  if (form.status === 'draft') {
    return { values, lines: form.lines, halfDays: form.halfDays };
  }
  const { purchase, leave } = form;
  const lines = purchase?.lines.map(line => ({
    description: line.description,
    quantity: toNumberText(line.quantity, language),
    unitPrice: toAmountText(line.unitPriceMinor, {
      language,
      currency: purchase.currency,
    }),
  }));
  return {
    values,
    lines: lines ?? [],
    halfDays: {
      startsAtNoon: leave?.startsAtNoon ?? false,
      endsAtNoon: leave?.endsAtNoon ?? false,
    },
  };
}
