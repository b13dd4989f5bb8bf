import { Appearance } from 'react-native';

/**
 * - `setAppearance(appearance)` applies 'system', 'light' or 'dark' to the platform's
 *   own controls, such as the date dialog and the keyboard.
 */
export const nativeTheme = {
  setAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
};
