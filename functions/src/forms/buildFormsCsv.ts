import { removeDuplicates } from '../../../domain/common/arrays';
import { getDateInTimeZone } from '../../../domain/common/calendar';
import type { Language } from '../../../domain/common/Preferences';
import { writeCsv, type CsvCell } from '../../../domain/csv/writeCsv';
import { toDateRange } from '../../../domain/forms/FormInput';
import type { SubmittedForm } from '../../../domain/forms/FormRequest';
import type { FieldDef } from '../../../domain/forms/FormTemplate';
import { listFieldFiles } from '../../../domain/forms/listFieldFiles';
import { toMajorUnits } from '../../../domain/forms/money';
import { createTranslator } from '../runtime/createTranslator';

const translate = createTranslator({
  en: {
    reference: 'Reference',
    template: 'Form',
    requester: 'Requester',
    unit: 'Unit',
    submittedOn: 'Submitted on',
    approvedOn: 'Approved on',
    approvedBy: 'Approved by',
    dayCount: 'Working days',
    lines: 'Items',
    total: 'Total',
    currency: 'Currency',
    startDate: '{{label}} (first day)',
    endDate: '{{label}} (last day)',
  },
  fr: {
    reference: 'Référence',
    template: 'Formulaire',
    requester: 'Demandeur',
    unit: 'Service',
    submittedOn: 'Soumise le',
    approvedOn: 'Approuvée le',
    approvedBy: 'Approuvée par',
    dayCount: 'Jours ouvrés',
    lines: 'Articles',
    total: 'Total',
    currency: 'Devise',
    startDate: '{{label}} (premier jour)',
    endDate: '{{label}} (dernier jour)',
  },
});

type Entry = [heading: string, cell: CsvCell];

function listCommonEntries(
  form: SubmittedForm,
  language: Language,
  timeZone: string,
): Entry[] {
  const approverNames = form.approval.steps.flatMap(
    step => step.decision?.userName ?? [],
  );
  return [
    [translate(language, 'reference'), form.reference],
    [translate(language, 'template'), form.templateName],
    [translate(language, 'requester'), form.requesterName],
    [translate(language, 'unit'), form.unitName],
    [
      translate(language, 'submittedOn'),
      getDateInTimeZone(form.submittedAt, timeZone),
    ],
    [
      translate(language, 'approvedOn'),
      form.decidedAt && getDateInTimeZone(form.decidedAt, timeZone),
    ],
    [translate(language, 'approvedBy'), approverNames.join(', ')],
  ];
}

function listKindEntries(
  { leave, purchase }: SubmittedForm,
  language: Language,
): Entry[] {
  if (!purchase) {
    return leave ? [[translate(language, 'dayCount'), leave.dayCount]] : [];
  }
  const { currency } = purchase;
  const lineTexts = purchase.lines.map(
    line =>
      `${line.quantity} × ${line.description} (${toMajorUnits(line.unitPriceMinor, currency)})`,
  );
  return [
    [translate(language, 'lines'), lineTexts.join('\n')],
    [translate(language, 'total'), toMajorUnits(purchase.totalMinor, currency)],
    [translate(language, 'currency'), currency],
  ];
}

function listFieldEntries(
  form: SubmittedForm,
  { key, label, type }: FieldDef,
  language: Language,
): Entry[] {
  const value = form.values[key];
  if (type === 'daterange') {
    const { startDate, endDate } = toDateRange(value);
    return [
      [translate(language, 'startDate', { label }), startDate],
      [translate(language, 'endDate', { label }), endDate],
    ];
  }
  if (type === 'attachment') {
    return [
      [
        label,
        listFieldFiles(value, form.files)
          .map(file => file.fileName)
          .join('\n'),
      ],
    ];
  }
  return [
    [
      label,
      typeof value === 'string' || typeof value === 'number' ? value : null,
    ],
  ];
}

/** Numbers a repeated heading, so that no value replaces another. */
function indexByHeading(entries: Entry[]): Map<string, CsvCell> {
  const cellsByHeading = new Map<string, CsvCell>();
  for (const [heading, cell] of entries) {
    let uniqueHeading = heading;
    for (let suffix = 2; cellsByHeading.has(uniqueHeading); suffix += 1) {
      uniqueHeading = `${heading} (${suffix})`;
    }
    cellsByHeading.set(uniqueHeading, cell);
  }
  return cellsByHeading;
}

/** One row for each form. Fields of different templates share a column if they have the same label. */
export function buildFormsCsv(
  forms: SubmittedForm[],
  language: Language,
  timeZone: string,
): string {
  const rows = forms.map(form =>
    indexByHeading([
      ...listCommonEntries(form, language, timeZone),
      ...listKindEntries(form, language),
      ...form.template.fields.flatMap(field =>
        listFieldEntries(form, field, language),
      ),
    ]),
  );
  const headings = removeDuplicates(rows.flatMap(row => [...row.keys()]));
  return writeCsv(
    headings,
    rows.map(row => headings.map(heading => row.get(heading) ?? null)),
  );
}
