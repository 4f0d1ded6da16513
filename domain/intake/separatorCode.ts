/** Printed sheets outlive releases, so the code carries a format version. */
const CODE_PREFIX = 'chancery:separator:1';
const CODE_PATTERN = new RegExp(
  String.raw`^${CODE_PREFIX}(?::([A-Za-z0-9][\w-]{0,127}))?$`,
);

/** The text of a separator sheet's QR code. */
export function buildSeparatorCode(unitId: string | null): string {
  return unitId ? `${CODE_PREFIX}:${unitId}` : CODE_PREFIX;
}

/** Returns null for any other QR code, such as one printed on an invoice. */
export function parseSeparatorCode(
  text: string,
): { unitId: string | null } | null {
  const match = CODE_PATTERN.exec(text);
  return match ? { unitId: match[1] ?? null } : null;
}
