import { isPresent, removeDuplicates } from '../common/arrays';
import {
  buildPrefixTokens,
  MAX_PREFIX_LENGTH,
  splitWords,
} from '../common/text';
import type { MailItem } from '../mail/MailItem';

/** Distinct words of body and recognised text. Keeps an item under Firestore's 1 MiB and 40,000 index entries. */
export const MAX_TEXT_TOKEN_COUNT = 8_000;

/** The distinct whole words of `text`, in the form in which they are stored. */
export function buildWordTokens(text: string): string[] {
  const words = removeDuplicates(splitWords(text));
  return removeDuplicates(
    words.map(word => [...word].slice(0, MAX_PREFIX_LENGTH).join('')),
  );
}

/** Includes the number without its leading zeros. */
export function buildReferenceTokens(reference: string): string[] {
  return buildPrefixTokens(
    `${reference} ${Number(reference.split('-').at(-1))}`,
  );
}

const ALEF_LAM = '\u0627\u0644';
const LAM_ALEF = '\u0644\u0627';

/** PDFium extracts the Arabic lam-alef ligature as alef-lam. Returns `token` with each such pair in turn, then all inner ones, swapped back. */
function listLigatureVariants(token: string): string[] {
  const singleSwaps = [...token.matchAll(new RegExp(ALEF_LAM, 'g'))].map(
    ({ index }) =>
      token.slice(0, index) + LAM_ALEF + token.slice(index + ALEF_LAM.length),
  );
  return [
    ...singleSwaps,
    token.slice(0, 1) + token.slice(1).replaceAll(ALEF_LAM, LAM_ALEF),
  ];
}

function buildTextTokens(
  body: string | null,
  attachmentText: string,
): string[] {
  const attachmentTokens = buildWordTokens(attachmentText);
  const variants = attachmentTokens
    .filter(token => token.includes(ALEF_LAM))
    .flatMap(listLigatureVariants);
  return removeDuplicates([
    ...buildWordTokens(body ?? ''),
    ...attachmentTokens,
    ...variants,
  ]).slice(0, MAX_TEXT_TOKEN_COUNT);
}

/** Word prefixes of the references, subject and names, then whole words of the body and of `attachmentText`. */
export function buildSearchTokens(
  item: MailItem,
  attachmentText: string,
): string[] {
  const headings = [
    item.externalRef,
    item.paperLabel,
    item.subject,
    item.correspondentName,
    item.correspondentOrg,
    item.correspondentEmail,
    item.sendingUnitName,
  ];
  return removeDuplicates([
    ...buildReferenceTokens(item.reference),
    ...buildPrefixTokens(headings.filter(isPresent).join(' ')),
    ...buildTextTokens(item.body, attachmentText),
  ]);
}
