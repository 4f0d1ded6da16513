import type { TFunction } from 'i18next';
import type {
  FieldType,
  FormKind,
  TemplateDefinition,
} from '../../../../domain/forms/FormTemplate';

/** Each entry is a field's key, its type and whether it is required. */
const LAYOUTS = {
  leave: [
    ['leaveType', 'choice', true],
    ['period', 'daterange', true],
    ['note', 'text', false],
  ],
  purchase: [
    ['reason', 'text', true],
    ['supplier', 'text', false],
    ['neededBy', 'date', false],
    ['quotes', 'attachment', false],
  ],
  mission: [
    ['destination', 'text', true],
    ['period', 'daterange', true],
    ['transport', 'choice', true],
    ['purpose', 'text', true],
  ],
  other: [],
} as const satisfies Record<FormKind, [string, FieldType, boolean][]>;

/** The template that the editor opens with when an admin starts from `kind`. */
export function buildStartingLayout(
  kind: FormKind,
  currency: string,
  t: TFunction<'forms'>,
): TemplateDefinition {
  return {
    name: kind === 'other' ? '' : t(`layouts.${kind}`),
    kind,
    fields: LAYOUTS[kind].map(([key, type, required], order) => ({
      key,
      label: t(`layouts.labels.${key}`),
      type,
      required,
      options:
        type === 'choice' ? t(`layouts.options.${key}`).split('\n') : null,
      min: null,
      max: null,
      order,
    })),
    approverRole: 'manager',
    steps: [],
    currency,
    amountFieldKey: null,
    fulfillingUnitId: null,
    active: true,
  };
}
