import { BADGE_COLORS, ON_BADGE_COLOR, PALETTES } from '@egx/app/ui/theme';

const SURFACES = ['background', 'card'];
const TEXT_PAIRS = [
  ['onPanel', 'panel'],
  ['onPanel', 'panelFill'],
  ['mutedOnPanel', 'panel'],
  ...['text', 'muted', 'brand', 'warning', 'critical', 'priceUp', 'priceDown'].flatMap((foreground) =>
    SURFACES.map((background) => [foreground, background]),
  ),
  ['muted', 'fill'],
  ['brand', 'brandSoft'],
  ['warning', 'warningSoft'],
  ['onBrand', 'brand'],
  ['onAccent', 'accent'],
  ['onCritical', 'critical'],
  ['onInverse', 'inverse'],
  ['brandOnInverse', 'inverse'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('has AA contrast for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(SURFACES)('has AA contrast for a control outline on %s', (background) => {
    expect(getContrastRatio(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });
});

it.each(BADGE_COLORS)('has AA contrast for a ticker on the badge colour %s', (color) => {
  expect(getContrastRatio(ON_BADGE_COLOR, color)).toBeGreaterThanOrEqual(4.5);
});
