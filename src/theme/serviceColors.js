import { lightColors, monogramColors } from './colors';

const LIGHT_BACKGROUND_BRIGHTNESS = 175;

export function getMonogramColor(name) {
  const codeSum = Array.from(name).reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return monogramColors[codeSum % monogramColors.length];
}

/** `backgroundColor` is '#RRGGBB'. */
export function getGlyphColor(backgroundColor) {
  const [red, green, blue] = [1, 3, 5].map(index =>
    parseInt(backgroundColor.slice(index, index + 2), 16),
  );
  const brightness = 0.299 * red + 0.587 * green + 0.114 * blue;
  return brightness > LIGHT_BACKGROUND_BRIGHTNESS
    ? lightColors.darkGlyph
    : lightColors.lightGlyph;
}
