export { darkColors, lightColors, monogramColors, TONES } from './colors';
export { radius, sizes, spacing } from './metrics';
export {
  fonts,
  MAX_FIXED_FONT_SCALE,
  MAX_FONT_SCALE,
  typography,
} from './typography';
