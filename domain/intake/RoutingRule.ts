import { z } from 'zod';
import { defineCollection } from '../common/collection';
import {
  createLineSchema,
  createOptionalSchema,
  idSchema,
} from '../common/schemas';
import { splitWords } from '../common/text';
import { PRIORITIES } from '../mail/MailItem';
import { getEntryText, type IntakeEntry } from './IntakeEntry';

export const MAX_RULES_PER_SITE = 500;

const conditionSchema = createOptionalSchema(
  createLineSchema(200).refine(
    text => splitWords(text).length > 0,
    'intake.conditionRequired',
  ),
);

/** A rule applies when each condition that it sets holds. */
export const routingRuleSchema = z
  .object({
    id: idSchema,
    name: createLineSchema(100).min(1, 'common.required'),
    sourceId: createOptionalSchema(idSchema),
    /** Comma-separated names, addresses, domains or fax numbers, of which one must match. */
    senders: conditionSchema,
    /** Comma-separated words or phrases, of which one must be in the subject or text. */
    phrases: conditionSchema,
    unitId: idSchema,
    priority: z.enum(PRIORITIES),
  })
  .refine(rule => Boolean(rule.sourceId ?? rule.senders ?? rule.phrases), {
    path: ['phrases'],
    error: 'intake.conditionRequired',
  });

export type RoutingRuleInput = z.input<typeof routingRuleSchema>;
export type RoutingRule = z.output<typeof routingRuleSchema>;

/** A site's rules, in the order in which they are tried. The document id is the site id. */
export interface RoutingRuleSet {
  id: string;
  rules: (RoutingRule & { unitName: string })[];
  version: number;
}

export const ROUTING_RULE_SETS =
  defineCollection<RoutingRuleSet>('routingRuleSets');

/** Surrounds each normalised word with spaces, so that `includes` matches whole words only. */
function delimitWords(text: string): string {
  return ` ${splitWords(text).join(' ')} `;
}

function listAlternatives(condition: string): string[] {
  return condition
    .split(/[,;،]/)
    .filter(alternative => splitWords(alternative).length > 0);
}

/** Compares without the trunk or international prefix, which gateways write differently. */
function isSameFaxNumber(faxNumber: string | null, typed: string): boolean {
  const digits = typed.replace(/[\s+().-]/g, '').replace(/^0+/, '');
  return /^\d{6,}$/.test(digits) && (faxNumber?.endsWith(digits) ?? false);
}

export function listMatchingRules<Rule extends RoutingRule>(
  rules: Rule[],
  entry: IntakeEntry,
): Rule[] {
  const { correspondentName, correspondentEmail, correspondentFax } =
    entry.draft;
  const text = delimitWords(getEntryText(entry));
  const sender = delimitWords(
    `${correspondentName} ${correspondentEmail ?? ''}`,
  );
  const isSender = (typed: string) =>
    sender.includes(delimitWords(typed)) ||
    isSameFaxNumber(correspondentFax, typed);
  const isInText = (phrase: string) => text.includes(delimitWords(phrase));
  return rules.filter(
    ({ sourceId, senders, phrases }) =>
      (sourceId === null || sourceId === entry.sourceId) &&
      (senders === null || listAlternatives(senders).some(isSender)) &&
      (phrases === null || listAlternatives(phrases).some(isInText)),
  );
}
