import { getPendingStep } from '../../../domain/approvals/Approval';
import { createFormatters } from '../../../domain/common/createFormatters';
import type { Language } from '../../../domain/common/Preferences';
import {
  toDateRange,
  toText,
  type DateRange,
  type HalfDays,
} from '../../../domain/forms/FormInput';
import type {
  FormDraft,
  FormRequest,
  SubmittedForm,
} from '../../../domain/forms/FormRequest';
import {
  findPeriodField,
  type FieldDef,
} from '../../../domain/forms/FormTemplate';
import { listFieldFiles } from '../../../domain/forms/listFieldFiles';
import { toMajorUnits } from '../../../domain/forms/money';
import { toNumberText } from '../../../domain/forms/numbers';
import type { PurchaseLine } from '../../../domain/forms/purchase';
import { i18n } from '../../i18n/i18n';

/** Formats a form's values for screens and for its PDF. */
export function createFormText(language: Language) {
  const t = i18n.getFixedT(language, ['forms', 'approvals', 'common']);
  const { formatDate, formatMoney, formatNumber } = createFormatters(language);

  // Ungrouped, because a group separator is what makes a number such as 1,250 ambiguous.
  const formatDecimal = (value: number) => toNumberText(value, language);
  const formatAmount = (amountMinor: number, currency: string) =>
    formatMoney(toMajorUnits(amountMinor, currency), currency);
  const formatDayCount = (count: number) =>
    t('leave.dayCount', { count, value: formatNumber(count) });
  const formatLinePrice = (
    {
      quantity,
      unitPriceMinor,
    }: Pick<PurchaseLine, 'quantity' | 'unitPriceMinor'>,
    currency: string,
  ) => `${formatDecimal(quantity)} × ${formatAmount(unitPriceMinor, currency)}`;

  function formatPeriod({
    startDate,
    endDate,
    startsAtNoon,
    endsAtNoon,
  }: DateRange & Partial<HalfDays>): string {
    const startText = startsAtNoon
      ? t('leave.afternoonOf', { date: formatDate(startDate) })
      : formatDate(startDate);
    const endText = endsAtNoon
      ? t('leave.morningOf', { date: formatDate(endDate) })
      : formatDate(endDate);
    if (startDate === endDate) {
      return endsAtNoon ? endText : startText;
    }
    return t('range.text', { startDate: startText, endDate: endText });
  }

  /** Null for a field left blank. */
  function formatValue(form: SubmittedForm, field: FieldDef): string | null {
    const value = form.values[field.key] ?? null;
    if (value === null) {
      return null;
    }
    switch (field.type) {
      case 'text':
      case 'choice':
        return toText(value);
      case 'number':
        return formatDecimal(Number(value));
      case 'date':
        return formatDate(toText(value));
      case 'daterange':
        return formatPeriod(
          form.leave && field === findPeriodField(form.template.fields)
            ? form.leave
            : toDateRange(value),
        );
      case 'attachment':
        return listFieldFiles(value, form.files)
          .map(file => file.fileName)
          .join(', ');
    }
  }

  function listDraftHighlights({ values, lines }: FormDraft) {
    const period = Object.values(values)
      .map(toDateRange)
      .find(range => range.startDate && range.endDate);
    const text = [lines[0]?.description, ...Object.values(values)]
      .map(toText)
      .find(candidate => /\p{L}/u.test(candidate));
    return [text, period && formatPeriod(period)];
  }

  function listHighlights(form: SubmittedForm) {
    const { leave, purchase, template } = form;
    if (leave) {
      return [formatPeriod(leave), formatDayCount(leave.dayCount)];
    }
    if (purchase) {
      return [
        formatAmount(purchase.totalMinor, purchase.currency),
        purchase.lines.map(line => line.description).join(', '),
      ];
    }
    return template.fields
      .filter(({ key }) => form.values[key] !== null)
      .slice(0, 2)
      .map(field => {
        const value = formatValue(form, field);
        return field.type === 'number'
          ? t('common:field.labelledValue', { label: field.label, value })
          : value;
      });
  }

  /** One line that tells a form from others of its template. */
  function summarizeForm(form: FormRequest): string {
    const highlights =
      form.status === 'draft'
        ? listDraftHighlights(form)
        : listHighlights(form);
    return highlights.filter(Boolean).join(' · ');
  }

  /** Says who has the form. Null unless it waits for a decision. */
  function describeHolder(form: FormRequest): string | null {
    const step =
      form.status === 'submitted' ? getPendingStep(form.approval) : null;
    return (
      step &&
      t('approvals:trail.waiting', {
        name: step.approverName ?? t('approvals:trail.anAdministrator'),
      })
    );
  }

  return {
    formatDecimal,
    formatAmount,
    formatDayCount,
    formatLinePrice,
    formatPeriod,
    formatValue,
    summarizeForm,
    describeHolder,
  };
}
