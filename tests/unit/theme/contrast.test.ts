import { PALETTES, tintOf } from '@/theme/palette';

const TONES = ['accent', 'good', 'warning', 'danger', 'secondary'] as const;

function luminance(hex: string) {
  const [r, g, b] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a: string, b: string) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

test('black on white is 21 to 1', () => expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21));

describe.each(Object.entries(PALETTES))('%s', (_scheme, palette) => {
  test('all text has a contrast of 4.5 on every ground that it is drawn on', () => {
    const pairs = [
      ...(['text', ...TONES] as const).flatMap((ink) =>
        [palette.page, palette.card, palette.inset].map((ground) => [palette[ink], ground]),
      ),
      ...TONES.flatMap((tone) =>
        [palette[tone], palette.text, palette.secondary].map((ink) => [ink, tintOf(palette, tone)]),
      ),
      [palette.onFilled, palette.filled],
      [palette.onFilled, palette.good],
    ];
    expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
  });

  test('a field’s outline has a contrast of 3', () => {
    expect(contrast(palette.outline, palette.card)).toBeGreaterThanOrEqual(3);
    expect(contrast(palette.outline, palette.page)).toBeGreaterThanOrEqual(3);
  });
});
