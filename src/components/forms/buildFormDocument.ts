import { getDateInTimeZone } from '../../../domain/common/calendar';
import { createFormatters } from '../../../domain/common/createFormatters';
import type { Language } from '../../../domain/common/Preferences';
import type { SubmittedForm } from '../../../domain/forms/FormRequest';
import type { Purchase } from '../../../domain/forms/purchase';
import {
  toParagraphBlocks,
  type PrintBlock,
  type PrintDocument,
  type PrintTextStyle,
} from '../../../domain/letters/PrintDocument';
import type { Site } from '../../../domain/organisation/Site';
import { i18n } from '../../i18n/i18n';
import { createFormText } from './createFormText';

const BLANK_LINE: PrintBlock = { kind: 'space', lineCount: 1 };

/** One row for each paragraph of `text`, so that a long value can span pages. */
function buildLabelledRows(label: string, text: string | null): PrintBlock[] {
  return (text ? toParagraphBlocks(text) : []).map((block, index) =>
    block.kind === 'text'
      ? {
          kind: 'row',
          cells: [
            { text: index === 0 ? label : '', style: 'muted' },
            { text: block.text, flex: 2.5 },
          ],
        }
      : block,
  );
}

function buildSection(title: string, blocks: PrintBlock[]): PrintBlock[] {
  const heading: PrintBlock = {
    kind: 'row',
    hasRule: true,
    keepWithNext: true,
    cells: [{ text: title, style: 'strong' }],
  };
  return blocks.length > 0 ? [BLANK_LINE, heading, ...blocks] : [];
}

function buildTableRow(
  style: PrintTextStyle,
  description: string,
  figures: string[],
): PrintBlock {
  return {
    kind: 'row',
    hasRule: true,
    cells: [
      { text: description, style, flex: 2.5 },
      ...figures.map(text => ({ text, style, align: 'right' as const })),
    ],
  };
}

function buildPurchaseTable(
  { lines, totalMinor, currency }: Purchase,
  language: Language,
): PrintBlock[] {
  const t = i18n.getFixedT(language, 'forms');
  const { formatAmount, formatDecimal } = createFormText(language);
  return [
    BLANK_LINE,
    buildTableRow('strong', t('purchase.lines'), [
      t('purchase.quantity'),
      t('purchase.unitPrice'),
      t('purchase.total'),
    ]),
    ...lines.map(line =>
      buildTableRow('body', line.description, [
        formatDecimal(line.quantity),
        formatAmount(line.unitPriceMinor, currency),
        formatAmount(line.totalMinor, currency),
      ]),
    ),
    buildTableRow('strong', t('purchase.total'), [
      formatAmount(totalMinor, currency),
    ]),
  ];
}

function buildTrailRows(
  { approval }: SubmittedForm,
  { language, timeZone }: Site,
): PrintBlock[] {
  const t = i18n.getFixedT(language, 'approvals');
  const { formatLongDate } = createFormatters(language);
  const formatDay = (instant: number) =>
    formatLongDate(getDateInTimeZone(instant, timeZone));
  const decisionRows = approval.steps
    .flatMap(step => step.decision ?? [])
    .flatMap(({ outcome, userName, onBehalfOfName, comment, at }) => {
      const name = onBehalfOfName
        ? t('onBehalfOf', { name: userName, principal: onBehalfOfName })
        : userName;
      return [
        ...buildLabelledRows(formatDay(at), t(`trail.${outcome}`, { name })),
        ...buildLabelledRows('', comment),
      ];
    });
  return [
    ...buildLabelledRows(
      formatDay(approval.requestedAt),
      t('trail.requested', { name: approval.requesterName }),
    ),
    ...decisionRows,
  ];
}

/** An approved form on the letterhead of `site`, in that site's language and time zone. */
export function buildFormDocument(
  form: SubmittedForm,
  site: Site,
): PrintDocument {
  const t = i18n.getFixedT(site.language, 'forms');
  const { formatValue, formatDayCount } = createFormText(site.language);
  const missionStatement = t('print.missionStatement', {
    name: form.requesterName,
  });
  return {
    title: form.reference,
    letterhead: site.letterhead,
    blocks: [
      { kind: 'title', text: form.templateName, align: 'center' },
      { kind: 'text', text: form.reference, align: 'center', style: 'muted' },
      BLANK_LINE,
      ...(form.kind === 'mission'
        ? [...toParagraphBlocks(missionStatement), BLANK_LINE]
        : []),
      ...buildLabelledRows(t('print.requester'), form.requesterName),
      ...buildLabelledRows(t('print.unit'), form.unitName),
      ...buildLabelledRows(
        t('kinds.leave'),
        form.leave && formatDayCount(form.leave.dayCount),
      ),
      ...(form.purchase
        ? buildPurchaseTable(form.purchase, site.language)
        : []),
      ...buildSection(
        t('detail.values'),
        form.template.fields.flatMap(field =>
          buildLabelledRows(field.label, formatValue(form, field)),
        ),
      ),
      ...buildSection(t('detail.trail'), buildTrailRows(form, site)),
    ],
  };
}
