import AsyncStorage from '@react-native-async-storage/async-storage';

// Android cannot read a row over 2 MB, and a UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_CHUNK_LENGTH = 500_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

function splitIntoChunks(text) {
  const chunks = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if (text.codePointAt(endIndex - 1) > MAX_SINGLE_UNIT_CODE_POINT) {
      endIndex -= 1;
    }
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

function getChunkKeys(key, { generation, chunkCount }) {
  return Array.from({ length: chunkCount }, (_, index) => `${key}:${generation}:${index}`);
}

async function readManifest(key) {
  return JSON.parse(await AsyncStorage.getItem(key));
}

/** Resolves to the text stored under key, or null. Rejects when a chunk is missing. */
export async function readChunkedText(key) {
  const manifest = await readManifest(key);
  if (!manifest) {
    return null;
  }
  const chunkKeys = getChunkKeys(key, manifest);
  const chunks = await Promise.all(chunkKeys.map((chunkKey) => AsyncStorage.getItem(chunkKey)));
  if (chunks.includes(null)) {
    throw new Error(`Stored chunk ${chunkKeys[chunks.indexOf(null)]} is missing`);
  }
  return chunks.join('');
}

/**
 * Writes the chunks under a new generation before the manifest that points to them, so an
 * interrupted write leaves the previous text readable. Calls for one key must not overlap.
 */
export async function writeChunkedText(key, text) {
  const previousManifest = await readManifest(key);
  const chunks = splitIntoChunks(text);
  const manifest = {
    generation: (previousManifest?.generation ?? 0) + 1,
    chunkCount: chunks.length,
  };
  const chunkKeys = getChunkKeys(key, manifest);

  await AsyncStorage.multiSet(chunkKeys.map((chunkKey, index) => [chunkKey, chunks[index]]));
  await AsyncStorage.setItem(key, JSON.stringify(manifest));

  const obsoleteKeys = (await AsyncStorage.getAllKeys()).filter(
    (storedKey) => storedKey.startsWith(`${key}:`) && !chunkKeys.includes(storedKey),
  );
  await Promise.all(obsoleteKeys.map((obsoleteKey) => AsyncStorage.removeItem(obsoleteKey)));
}
