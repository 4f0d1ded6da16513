import { getDateInTimeZone } from './calendar';
import { defineCollection } from './collection';

export const REFERENCE_PREFIXES = {
  in: 'IN',
  out: 'OUT',
  internal: 'INT',
  form: 'FRM',
} as const;
const SEQUENCE_DIGIT_COUNT = 6;

/** One gapless run of numbers. */
export interface ReferenceSeries {
  direction: keyof typeof REFERENCE_PREFIXES;
  siteCode: string;
  year: number;
}

export interface Counter extends ReferenceSeries {
  next: number;
}

export interface IssuedReference {
  reference: string;
  year: number;
  sequence: number;
}

export const COUNTERS = defineCollection<Counter>('counters');

/** The year is the one at the site at `now`. */
export function getReferenceSeries(
  direction: ReferenceSeries['direction'],
  site: { code: string; timeZone: string },
  now: number,
): ReferenceSeries {
  const year = Number(getDateInTimeZone(now, site.timeZone).slice(0, 4));
  return { direction, siteCode: site.code, year };
}

export function getCounterId(series: ReferenceSeries): string {
  return `${REFERENCE_PREFIXES[series.direction]}-${series.siteCode}-${series.year}`;
}

export function buildReference(
  series: ReferenceSeries,
  sequence: number,
): IssuedReference {
  const digits = String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0');
  return {
    reference: `${getCounterId(series)}-${digits}`,
    year: series.year,
    sequence,
  };
}
