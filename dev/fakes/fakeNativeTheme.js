export function createFakeNativeTheme() {
  const nativeTheme = {
    appearance: 'system',
    setAppearance(appearance) {
      nativeTheme.appearance = appearance;
    },
  };
  return nativeTheme;
}
