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
    ...buildWordTokens(`${item.body ?? ''} ${attachmentText}`).slice(
      0,
      MAX_TEXT_TOKEN_COUNT,
    ),
  ]);
}
