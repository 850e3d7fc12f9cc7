import {categoryPalettes} from './categoryPalettes';
import {fixedColors, podiumColors, type ColorName} from './colors';
import type {Gradients} from './gradients';
import {themes} from './theme';
import {tierPalettes} from './tierPalettes';
import {tones} from './tones';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearChannel =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linearChannel;
  }, 0);
}

/** The WCAG 2 contrast ratio of two opaque colors. */
function getContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function expectLegible(foreground: string, background: string) {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
}

test('the contrast formula matches a WCAG reference value', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'] as const)('the %s theme', scheme => {
  const {colors, gradients, textShade} = themes[scheme].regular;

  describe.each<ColorName>(['text', 'textSecondary'])('%s', foreground => {
    test.each<ColorName>([
      'background',
      'surface',
      'surfaceMuted',
      'border',
      'primarySoft',
      'successSoft',
      'dangerSoft',
      'warningSoft',
      'accentSoft',
    ])('is legible on %s', background => {
      expectLegible(colors[foreground], colors[background]);
    });
  });

  describe.each<ColorName>([
    'primaryText',
    'success',
    'danger',
    'warning',
    'accent',
  ])('%s', foreground => {
    test.each<ColorName>(['background', 'surface', 'primarySoft'])(
      'is legible on %s',
      background => {
        expectLegible(colors[foreground], colors[background]);
      },
    );
  });

  const opaqueTones = Object.entries(tones).filter(
    ([, {background}]) => colors[background].length === '#RRGGBB'.length,
  );
  test.each(opaqueTones)(
    'the %s tone is legible',
    (_, {foreground, background}) => {
      expectLegible(colors[foreground], colors[background]);
    },
  );

  test.each<[ColorName, keyof Gradients]>([
    ['onStage', 'header'],
    ['onStageSecondary', 'header'],
    ['gold', 'header'],
    ['onGold', 'gold'],
    ['onGold', 'goldBadge'],
    ['onGold', 'goldCard'],
    ['white', 'correct'],
  ])('%s is legible on every stop of the %s gradient', (foreground, name) => {
    gradients[name].forEach(stop =>
      expectLegible(colors[foreground], stop.color),
    );
  });

  test.each(Object.entries({...categoryPalettes, ...tierPalettes}))(
    '%s text is legible on a surface',
    (_, palette) => {
      expectLegible(palette[textShade], colors.surface);
    },
  );
});

test.each(Object.entries(categoryPalettes))(
  '%s text is legible on its card',
  (_, {light, dark}) => {
    expectLegible(light, dark);
  },
);

test.each(Object.entries(podiumColors))(
  'rank %s is legible on its podium',
  (_, {bottom}) => {
    expectLegible(fixedColors.onBright, bottom);
  },
);

test('a destructive button’s label is legible', () => {
  expectLegible(fixedColors.white, fixedColors.destructive);
});
