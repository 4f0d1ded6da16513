/** An underscore is kept only between lower-case letters or digits, as in an e-mail address. */
const RULED_LINE_PATTERN = /(?<![a-z\d])_+|_+(?![a-z\d])/g;

/** Removes what underlines and typewriter spacing add to a recognised line. */
export function normalizeRecognizedText(text: string): string {
  return text
    .replace(RULED_LINE_PATTERN, ' ')
    .replace(/ +/g, ' ')
    .replace(/ (?=[.,)](?: |$))/g, '')
    .replace(/,+/g, ',')
    .trim();
}
