import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildSite } from '../../../dev/backend/builders';
import {
  buildDefinition,
  buildField,
  LEAVE_DEFINITION,
  PURCHASE_DEFINITION,
} from '../../../dev/forms/templateDefinitions';
import {
  BLANK_INPUT,
  createBlankLine,
  fitInput,
  type FormInput,
} from '../../../domain/forms/FormInput';
import {
  FIELD_TYPES,
  templateDefinitionSchema,
  type FormLayout,
} from '../../../domain/forms/FormTemplate';
import type { Issue } from '../../../domain/forms/IssueCollector';
import {
  parseTemplateForm,
  toTemplateForm,
  type FieldForm,
} from '../../../domain/forms/TemplateForm';
import { validateForm } from '../../../domain/forms/validateForm';

const LAYOUT = templateDefinitionSchema.parse(
  buildDefinition(
    'Every type',
    FIELD_TYPES.map(type =>
      buildField(type, type, type, { options: ['Train'], min: 0, max: 10 }),
    ),
  ),
);
const PURCHASE_LAYOUT: FormLayout = { kind: 'purchase', fields: [] };
const VALID_VALUES = {
  text: 'Lyon',
  number: '3',
  date: '2027-07-14',
  daterange: { startDate: '2027-07-14', endDate: '2027-07-14' },
  choice: 'Train',
  attachment: ['0b6c1f0e-6c0a-4c57-9f43-2f4c7d1a9e11'],
};

function validateInput(layout: FormLayout, input: Partial<FormInput>) {
  return validateForm(layout, fitInput(layout, { ...BLANK_INPUT, ...input }), {
    language: 'en',
    site: buildSite(),
  });
}

function describeIssues({ issues }: { issues: Issue[] }): string[] {
  return issues.map(({ path, code }) => `${path} ${code}`);
}

describe('validateForm', () => {
  test('reports every blank required field, in order', () => {
    expect(validateInput(LAYOUT, {}).issues.map(issue => issue.path)).toEqual(
      FIELD_TYPES.map(type => `values.${type}`),
    );
  });

  test('accepts zero in a required number field', () => {
    expect(
      validateInput(LAYOUT, { values: { ...VALID_VALUES, number: '0' } }),
    ).toMatchObject({ issues: [], content: { values: { number: 0 } } });
  });

  test.each([
    ['text', '  ', 'common.required'],
    ['number', '-0.5', 'forms.belowMin'],
    ['number', '10,01', 'forms.aboveMax'],
    ['date', '2027-02-30', 'common.invalidDate'],
    [
      'daterange',
      { startDate: '2027-07-15', endDate: '2027-07-14' },
      'common.endBeforeStart',
    ],
    [
      'daterange',
      { startDate: '2027-07-15', endDate: '' },
      'forms.datesRequired',
    ],
    ['choice', 'Plane', 'forms.choiceRequired'],
  ])('refuses the %s %j with %s', (key, value, expectedCode) => {
    expect(
      describeIssues(
        validateInput(LAYOUT, { values: { ...VALID_VALUES, [key]: value } }),
      ),
    ).toEqual([`values.${key} ${expectedCode}`]);
  });

  test('never throws on malformed draft values', () => {
    fc.assert(
      fc.property(fc.json(), json => {
        const value = JSON.parse(json);
        const values = Object.fromEntries(
          FIELD_TYPES.map(type => [type, value]),
        );
        expect(
          validateInput(
            { ...LAYOUT, kind: 'purchase' },
            { values, lines: [value] },
          ).issues,
        ).not.toEqual([]);
      }),
      { seed: 6 },
    );
  });

  test('totals a purchase exactly, skipping blank lines', () => {
    const lines = [
      { description: 'Pen', quantity: '3', unitPrice: '0.10' },
      createBlankLine(),
      { description: 'Cable', quantity: '2,5', unitPrice: '1 250,50' },
    ];
    expect(validateInput(PURCHASE_LAYOUT, { lines })).toMatchObject({
      issues: [],
      content: { purchase: { totalMinor: 312_655, currency: 'EUR' } },
    });
  });

  test('needs one purchase line', () => {
    expect(describeIssues(validateInput(PURCHASE_LAYOUT, {}))).toContain(
      'lines.0.description common.required',
    );
  });
});

test('fitInput keeps only the values that fit the present template', () => {
  const values = {
    ...VALID_VALUES,
    number: 'Lyon',
    choice: 'Ferry',
    removedField: 'Old',
  };
  expect(fitInput(LAYOUT, { ...BLANK_INPUT, values }).values).toEqual({
    ...VALID_VALUES,
    number: '',
    choice: '',
  });
});

describe('parseTemplateForm', () => {
  const leaveForm = toTemplateForm(
    templateDefinitionSchema.parse(LEAVE_DEFINITION),
    'en',
  );
  const field: FieldForm = {
    key: 'extra',
    label: 'Extra',
    type: 'number',
    required: false,
    options: '',
    min: '',
    max: '',
  };

  test('returns the definition that the form was made from', () => {
    const definition = templateDefinitionSchema.parse(PURCHASE_DEFINITION);
    expect(parseTemplateForm(toTemplateForm(definition, 'fr'), 'fr')).toEqual({
      definition,
      issues: [],
    });
  });

  test.each<[Partial<FieldForm>, string]>([
    [{ min: '5', max: '0' }, 'fields.3.max forms.maxBelowMin'],
    [{ min: 'five' }, 'fields.3.min forms.invalidNumber'],
    [
      { type: 'choice', options: '\n ' },
      'fields.3.options forms.optionsRequired',
    ],
    [
      { type: 'choice', options: 'x'.repeat(121) },
      'fields.3.options common.tooLong',
    ],
  ])('reports an invalid field setting (%#)', (changes, expectedIssue) => {
    const fields = [...leaveForm.fields, { ...field, ...changes }];
    expect(
      describeIssues(parseTemplateForm({ ...leaveForm, fields }, 'en')),
    ).toEqual([expectedIssue]);
  });

  test('needs a date range in a leave template', () => {
    expect(
      describeIssues(
        parseTemplateForm({ ...leaveForm, fields: [field] }, 'en'),
      ),
    ).toEqual(['fields forms.periodFieldRequired']);
  });
});
