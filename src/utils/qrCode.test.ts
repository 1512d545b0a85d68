import { create } from 'qrcode';

import { drawQrCode } from './qrCode';

const INVITATION_URL = 'https://zur.example/join/K7Q2MX';

describe('drawQrCode', () => {
  it('draws exactly the dark modules, inside a border of 4 modules', () => {
    const { modules } = create(INVITATION_URL);

    const { size, path } = drawQrCode(INVITATION_URL);

    const squares = [...path.matchAll(/M(\d+) (\d+)/g)];
    expect(size).toBe(modules.size + 8);
    expect(squares).toHaveLength(modules.data.filter(Boolean).length);
    expect(squares.every(([, x, y]) => modules.get(Number(y) - 4, Number(x) - 4))).toBe(true);
  });
});
