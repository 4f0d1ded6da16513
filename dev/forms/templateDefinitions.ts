import type {
  FieldType,
  TemplateDefinitionInput,
} from '../../domain/forms/FormTemplate';

type FieldInput = TemplateDefinitionInput['fields'][number];

/** A required field, unless `overrides` says otherwise. */
export function buildField(
  key: string,
  label: string,
  type: FieldType,
  overrides: Partial<FieldInput> = {},
): FieldInput {
  return { key, label, type, required: true, ...overrides };
}

export function buildDefinition(
  name: string,
  fields: FieldInput[],
  overrides: Partial<TemplateDefinitionInput> = {},
): TemplateDefinitionInput {
  return {
    name,
    fields,
    kind: 'other',
    approverRole: 'manager',
    currency: 'EUR',
    active: true,
    ...overrides,
  };
}

export const LEAVE_DEFINITION = buildDefinition(
  'Leave request',
  [
    buildField('leaveType', 'Type of leave', 'choice', {
      options: [
        'Annual leave',
        'Time off in lieu',
        'Family leave',
        'Unpaid leave',
      ],
    }),
    buildField('period', 'Dates', 'daterange'),
    buildField('note', 'Note', 'text', { required: false }),
  ],
  { kind: 'leave' },
);

export const PURCHASE_DEFINITION = buildDefinition(
  'Purchase request',
  [
    buildField('reason', 'Reason', 'text'),
    buildField('supplier', 'Supplier', 'text', { required: false }),
    buildField('quotes', 'Quotes', 'attachment', { required: false }),
  ],
  {
    kind: 'purchase',
    steps: [
      { kind: 'manager' },
      { kind: 'nextManager', aboveAmountMinor: 100_000 },
    ],
  },
);

export const MISSION_DEFINITION = buildDefinition(
  'Mission order',
  [
    buildField('destination', 'Destination', 'text'),
    buildField('period', 'Dates', 'daterange'),
    buildField('transport', 'Transport', 'choice', {
      options: ['Train', 'Service vehicle', 'Own vehicle', 'Plane'],
    }),
    buildField('purpose', 'Purpose', 'text'),
  ],
  { kind: 'mission' },
);
