/** An import that was interrupted can leave a copy of a file with passwords. */
export function startTemporaryFileListener(_store, { files }) {
  // The next launch repeats a removal that fails.
  files.removeTemporaryCopies().catch(() => {});
  return [];
}
