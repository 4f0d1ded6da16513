import { encode } from 'uqr';
import type { PrintBlock } from '../letters/PrintDocument';
import { buildSeparatorCode } from './separatorCode';

/** Large enough to survive a fax or a 75 dpi scan. */
const CODE_SIZE_MILLIMETRES = 110;
const QUIET_ZONE_MODULE_COUNT = 4;

/** The QR code of a separator sheet. */
export function buildSeparatorGraphic(
  unitId: string | null,
): Extract<PrintBlock, { kind: 'graphic' }> {
  const { data, size } = encode(buildSeparatorCode(unitId), {
    ecc: 'Q',
    border: QUIET_ZONE_MODULE_COUNT,
  });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return {
    kind: 'graphic',
    path: squares.join(''),
    viewBoxSize: size,
    sizeMillimetres: CODE_SIZE_MILLIMETRES,
  };
}
