import { DomainError } from '../common/DomainError';
import { createLineSchema, parseInput } from '../common/schemas';
import { createBlankLine, type InputPath, type LineInput } from './FormInput';
import type { IssueCollector } from './IssueCollector';
import {
  assertAmountInRange,
  parseAmountMinor,
  type MoneyFormat,
} from './money';
import { parseNumber } from './numbers';

export const MAX_DESCRIPTION_LENGTH = 200;
const QUANTITY_DIGIT_COUNT = 3;
const QUANTITY_SCALE = 10 ** QUANTITY_DIGIT_COUNT;

const descriptionSchema = createLineSchema(MAX_DESCRIPTION_LENGTH).min(
  1,
  'common.required',
);

export interface PurchaseLine {
  description: string;
  quantity: number;
  unitPriceMinor: number;
  totalMinor: number;
}

export interface Purchase {
  lines: PurchaseLine[];
  /** The sum of the lines' totals. */
  totalMinor: number;
  currency: string;
}

export function parseQuantity(text: string, { language }: MoneyFormat): number {
  const quantity = parseNumber(text, language, QUANTITY_DIGIT_COUNT);
  if (quantity <= 0) {
    throw new DomainError('forms.notPositive');
  }
  return quantity;
}

/** Multiplies in integers, and rounds half a minor unit up. */
export function getLineTotalMinor(
  quantity: number,
  unitPriceMinor: number,
): number {
  const scaledTotal =
    BigInt(Math.round(quantity * QUANTITY_SCALE)) * BigInt(unitPriceMinor);
  return Number(
    (scaledTotal + BigInt(QUANTITY_SCALE / 2)) / BigInt(QUANTITY_SCALE),
  );
}

export function isBlankLine({ description, unitPrice }: LineInput): boolean {
  return !description.trim() && !unitPrice.trim();
}

function parseLine(
  line: LineInput,
  index: number,
  format: MoneyFormat,
  collector: IssueCollector<InputPath>,
): PurchaseLine | null {
  const description = collector.runParser(`lines.${index}.description`, () =>
    parseInput(descriptionSchema, line.description),
  );
  const quantity = collector.runParser(`lines.${index}.quantity`, () =>
    parseQuantity(line.quantity, format),
  );
  const unitPriceMinor = collector.runParser(`lines.${index}.unitPrice`, () =>
    parseAmountMinor(line.unitPrice, format),
  );
  if (quantity === null || unitPriceMinor === null) {
    return null;
  }
  return {
    description: description ?? '',
    quantity,
    unitPriceMinor,
    totalMinor: getLineTotalMinor(quantity, unitPriceMinor),
  };
}

/** Skips blank lines, but needs at least one line. The total omits a line whose numbers are invalid. */
export function parsePurchase(
  inputs: LineInput[],
  format: MoneyFormat,
  collector: IssueCollector<InputPath>,
): Purchase {
  const purchase: Purchase = {
    lines: [],
    totalMinor: 0,
    currency: format.currency,
  };
  if (inputs.every(isBlankLine)) {
    parseLine(inputs[0] ?? createBlankLine(), 0, format, collector);
  }
  for (const [index, input] of inputs.entries()) {
    const line = isBlankLine(input)
      ? null
      : parseLine(input, index, format, collector);
    if (line) {
      purchase.lines.push(line);
      purchase.totalMinor += line.totalMinor;
      collector.runParser(`lines.${index}.unitPrice`, () =>
        assertAmountInRange(purchase.totalMinor),
      );
    }
  }
  return purchase;
}
