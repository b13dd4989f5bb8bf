// Stores one text as numbered chunks, because Android cannot read back a value
// over 2 MB. Writing the manifest commits a generation; the one before it is kept.
const MANIFEST_KEYS = {
  current: 'renewkey.manifest',
  previous: 'renewkey.manifest.previous',
};
const CHUNK_KEY_PREFIX = 'renewkey.chunk.';
// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk is under 1 MB.
const MAX_CHUNK_LENGTH = 300000;

function splitIntoChunks(text) {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    const end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    const splitsPair = text.codePointAt(end - 1) > 0xffff;
    const chunk = text.slice(start, splitsPair ? end - 1 : end);
    chunks.push(chunk);
    start += chunk.length;
  }
  return chunks;
}

function getChunkKeys({ generation, chunkCount }) {
  return Array.from(
    { length: chunkCount },
    (_, index) => `${CHUNK_KEY_PREFIX}${generation}.${index}`,
  );
}

export function createChunkedStorage(storage) {
  let committedManifest = null;
  let lastGeneration = 0;

  async function removeUnusedChunks(manifests) {
    const usedKeys = manifests.filter(Boolean).flatMap(getChunkKeys);
    const unusedKeys = (await storage.getAllKeys()).filter(
      key => key.startsWith(CHUNK_KEY_PREFIX) && !usedKeys.includes(key),
    );
    await Promise.all(unusedKeys.map(key => storage.removeItem(key)));
  }

  /** `copyName` is 'current' or 'previous'. Returns null if nothing was ever committed. */
  async function readText(copyName) {
    const manifestText = await storage.getItem(MANIFEST_KEYS[copyName]);
    if (manifestText === null) {
      if ((await storage.getItem(MANIFEST_KEYS.previous)) !== null) {
        throw new Error(
          'The current manifest is missing, but a previous one exists.',
        );
      }
      return null;
    }
    const manifest = JSON.parse(manifestText);
    const chunks = await Promise.all(
      getChunkKeys(manifest).map(key => storage.getItem(key)),
    );
    const text = chunks.join('');
    if (text.length !== manifest.textLength) {
      throw new Error(
        `Stored text has length ${text.length}; expected ${manifest.textLength}.`,
      );
    }
    committedManifest = manifest;
    lastGeneration = manifest.generation;
    return text;
  }

  async function writeText(text) {
    const chunks = splitIntoChunks(text);
    const previousManifest = committedManifest;
    lastGeneration += 1;
    const manifest = {
      generation: lastGeneration,
      chunkCount: chunks.length,
      textLength: text.length,
    };
    await Promise.all(
      getChunkKeys(manifest).map((key, index) =>
        storage.setItem(key, chunks[index]),
      ),
    );
    if (previousManifest) {
      await storage.setItem(
        MANIFEST_KEYS.previous,
        JSON.stringify(previousManifest),
      );
    }
    await storage.setItem(MANIFEST_KEYS.current, JSON.stringify(manifest));
    committedManifest = manifest;
    // The save is committed; the next one repeats a cleanup that fails.
    await removeUnusedChunks([manifest, previousManifest]).catch(() => {});
  }

  /** Makes the copy that `readText` last returned the current one. */
  function commitLastRead() {
    return storage.setItem(
      MANIFEST_KEYS.current,
      JSON.stringify(committedManifest),
    );
  }

  return { readText, writeText, commitLastRead };
}
