export function createFakeScreenCapture() {
  const screenCapture = {
    isBlocked: false,
    async setBlocked(isBlocked) {
      screenCapture.isBlocked = isBlocked;
    },
  };
  return screenCapture;
}
