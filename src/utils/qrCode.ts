import { create } from 'qrcode';

/** The blank border that scanners need, in modules. */
const QUIET_ZONE = 4;

export interface QrCodeDrawing {
  /** The side of the square, in modules. */
  size: number;
  /** An SVG path of one unit square for each dark module. */
  path: string;
}

export function drawQrCode(text: string): QrCodeDrawing {
  const { modules } = create(text);
  const squares = Array.from(modules.data, (isDark, index) => {
    const column = (index % modules.size) + QUIET_ZONE;
    const row = Math.floor(index / modules.size) + QUIET_ZONE;
    return isDark ? `M${column} ${row}h1v1h-1z` : '';
  });
  return { size: modules.size + 2 * QUIET_ZONE, path: squares.join('') };
}
