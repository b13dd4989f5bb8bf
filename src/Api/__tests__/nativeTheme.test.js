import { Appearance } from 'react-native';
import { nativeTheme } from '../nativeTheme';

describe('nativeTheme', () => {
  it.each([
    ['system', 'unspecified'],
    ['dark', 'dark'],
  ])(
    'sets the appearance %s as the colour scheme %s',
    (appearance, expectedScheme) => {
      const setColorScheme = jest
        .spyOn(Appearance, 'setColorScheme')
        .mockImplementation(() => {});

      nativeTheme.setAppearance(appearance);

      expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
    },
  );
});
