export function createFakeFiles() {
  const temporaryCopies = new Set();
  return {
    temporaryCopies,
    removeTemporaryCopies: async () => temporaryCopies.clear(),
  };
}
