import { dark, light, wash } from './schemes';

const channels = (hex: string) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** The colour that layers make, from the bottom one up. */
const blend = (layers: string[]) =>
  layers
    .map(channels)
    .reduce((below, [r, g, b, alpha = 1]) =>
      [r, g, b].map((value, index) => value * alpha + below[index] * (1 - alpha)),
    );

function luminance(rgb: number[]) {
  const [r, g, b] = rgb.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

function contrast(ink: string, ground: string[]) {
  const ratio = luminance(channels(ink)) / luminance(blend(ground));
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['dark', dark],
  ['light', light],
])('the %s scheme', (_name, scheme) => {
  it.each(['text', 'quiet', 'link', 'danger', 'again', 'hard', 'good', 'easy'])(
    'keeps %s readable on the canvas and on its own tint',
    (ink) => {
      expect(contrast(scheme[ink], [scheme.canvasTop])).toBeGreaterThanOrEqual(4.5);
      expect(
        contrast(scheme[ink], [scheme.canvasTop, scheme.pane, wash(scheme, ink)]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
