import { createFormatters } from '../../../domain/common/createFormatters';
import { composeEmail } from '../../../domain/letters/composeEmail';
import {
  toParagraphBlocks,
  type PrintBlock,
  type PrintCell,
  type PrintDocument,
} from '../../../domain/letters/PrintDocument';
import { joinLines } from '../../../domain/common/text';
import type { Attachment } from '../../../domain/files/Attachment';
import type { DispatchLabel } from '../../../domain/mail/contracts';
import type { Letter, MailItem } from '../../../domain/mail/MailItem';
import { i18n } from '../../i18n/i18n';

/** The last paragraph, a blank line and the closing formula. */
const CLOSING_BLOCK_COUNT = 3;
const SIGNATURE_LINE_COUNT = 3;

type AddressFields = Omit<DispatchLabel, 'version'>;

interface LetterView {
  item: AddressFields &
    Pick<
      MailItem,
      'subject' | 'body' | 'externalRef' | 'letterDate' | 'correspondentEmail'
    >;
  letter: Letter;
  enclosureNames: string[];
}

export function toLetterView(
  item: MailItem,
  attachments: readonly Attachment[],
): LetterView | null {
  const enclosures = attachments.filter(
    ({ purpose }) => purpose === 'document',
  );
  return (
    item.letter && {
      item,
      letter: item.letter,
      enclosureNames: enclosures.map(({ fileName }) => fileName),
    }
  );
}

export function formatPostalAddress(item: AddressFields): string {
  return joinLines(
    item.correspondentName,
    item.correspondentOrg,
    item.correspondentAddress,
  );
}

/** A letter's fixed words follow its own language, not the reader's. */
function getLetterTranslator({ language }: Letter) {
  return i18n.getFixedT(language, 'letters');
}

/** The address is on the side of the envelope's window: right in France, left in Britain. */
function buildAddressCells({ item, letter }: LetterView): PrintCell[] {
  const t = getLetterTranslator(letter);
  const fax = item.channel === 'fax' && item.correspondentFax;
  const address = joinLines(
    formatPostalAddress(item),
    fax && t('print.fax', { fax }),
  );
  const references = joinLines(
    item.letterDate &&
      createFormatters(letter.language).formatLongDate(item.letterDate),
    t('print.ourReference', { reference: item.reference }),
    item.externalRef &&
      t('print.yourReference', { reference: item.externalRef }),
  );
  return letter.language === 'fr'
    ? [{ text: references, style: 'muted' }, { text: address }]
    : [{ text: address }, { text: references, style: 'muted', align: 'right' }];
}

function buildEnclosureBlocks({
  letter,
  enclosureNames,
}: LetterView): PrintBlock[] {
  if (enclosureNames.length === 0) {
    return [];
  }
  const text = getLetterTranslator(letter)('print.enclosures', {
    count: enclosureNames.length,
    names: enclosureNames.join(', '),
  });
  return [
    { kind: 'space', lineCount: 1 },
    { kind: 'text', style: 'muted', text },
  ];
}

function buildPaperDocument(view: LetterView): PrintDocument {
  const { item, letter } = view;
  const paragraphs = toParagraphBlocks(item.body ?? '');
  return {
    title: item.reference,
    letterhead: letter.letterhead,
    blocks: [
      { kind: 'row', cells: buildAddressCells(view) },
      { kind: 'space', lineCount: 2 },
      { kind: 'text', style: 'strong', text: item.subject },
      { kind: 'space', lineCount: 1 },
      // The signature never stands alone on a page.
      ...paragraphs.map((block, index) => ({
        ...block,
        keepWithNext: index >= paragraphs.length - CLOSING_BLOCK_COUNT,
      })),
      { kind: 'space', lineCount: SIGNATURE_LINE_COUNT, keepWithNext: true },
      {
        kind: 'text',
        style: 'strong',
        text: letter.signatoryName,
        keepWithNext: true,
      },
      { kind: 'text', style: 'muted', text: letter.signatoryUnitName },
      ...buildEnclosureBlocks(view),
    ],
  };
}

function buildEmailDocument({
  item,
  letter,
  enclosureNames,
}: LetterView): PrintDocument {
  const t = getLetterTranslator(letter);
  const { subject, text } = composeEmail(item, letter);
  const recipient = item.correspondentEmail
    ? `${item.correspondentName} <${item.correspondentEmail}>`
    : item.correspondentName;
  const buildHeader = (label: string, cell: PrintCell): PrintBlock => ({
    kind: 'row',
    hasRule: true,
    cells: [
      { text: label, style: 'muted' },
      { ...cell, flex: 5 },
    ],
  });
  return {
    title: item.reference,
    letterhead: null,
    blocks: [
      buildHeader(t('print.to'), { text: recipient }),
      buildHeader(t('print.subject'), { text: subject, style: 'strong' }),
      ...(enclosureNames.length > 0
        ? [buildHeader(t('print.files'), { text: enclosureNames.join(', ') })]
        : []),
      { kind: 'space', lineCount: 1 },
      ...toParagraphBlocks(text),
    ],
  };
}

/** The letter as it leaves by its channel. */
export function buildLetterDocument(view: LetterView): PrintDocument {
  return view.item.channel === 'email'
    ? buildEmailDocument(view)
    : buildPaperDocument(view);
}
