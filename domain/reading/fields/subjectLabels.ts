/** Each class holds the letters that recognition most often confuses. */
const SUBJECT_LETTERS = [
  '[s5]',
  '[uv]',
  '[b8r]',
  ' ?[jil]?',
  '[ebo]',
  '[ce]',
  't',
];
/** The word "subject" with one more letter misread. */
const SUBJECT = `(?:${SUBJECT_LETTERS.map((_, misreadIndex) =>
  SUBJECT_LETTERS.map((letter, index) =>
    index === misreadIndex ? '\\w' : letter,
  ).join(''),
).join('|')})`;
const TITLED_WORK =
  'project|study|program(?:me)?|report|document|proposal|event|contract';

const SUBJECT_LABEL_PATTERNS = [
  `^\\W*(?:\\d\\. ?)?(?:(?:[a-z]+ )?${SUBJECT}(?: matter)?|subj|objet|sujet|concerne|regarding|(?:in )?re)\\.? ?(?:[:;]|$)`,
  `^\\W*(?:${SUBJECT}(?! to\\b)|objet(?! d[eu']\\b)|re(?!-))(?=[\\s.,_-])`,
].map(source => new RegExp(source, 'i'));

const TITLE_LABEL_PATTERNS = [
  `^\\W*(?:\\d\\. ?)?(?:(?:${TITLED_WORK}) ?(?:title|na[mn]e)|(?:title|name) of (?:the )?(?:${TITLED_WORK}))(?![a-z])`,
  `^\\W*(?:(?:title|topic|titre|intitul[ée]) ?(?::|$)|title (?!of|deed|[ivx\\d]+\\b))`,
].map(source => new RegExp(source, 'i'));

/** In order of preference. */
export const RANKED_LABEL_PATTERNS = [
  ...SUBJECT_LABEL_PATTERNS,
  ...TITLE_LABEL_PATTERNS,
];

/** The first line of a label printed on two, such as "Project" over "Title". */
export const UPPER_LABEL_PATTERN = new RegExp(
  `^(?:${TITLED_WORK})(?: (?!:)|$)`,
  'i',
);

/** A cheap filter on the first letters of a line. A label that it misses is still found, only later. */
export function mayStartLabel(prefix: string): boolean {
  return /^\W*(?:[s5][uv]|\wub|obj|re(?![a-fh-z])|con|pro|stu|[tr]it)/i.test(
    prefix,
  );
}

export function hasSubjectLabel(text: string): boolean {
  return SUBJECT_LABEL_PATTERNS.some(pattern => pattern.test(text));
}

export function hasTitleLabel(text: string): boolean {
  return TITLE_LABEL_PATTERNS.some(pattern => pattern.test(text));
}
