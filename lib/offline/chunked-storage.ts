import AsyncStorage from "@react-native-async-storage/async-storage";

// Android cannot read back an AsyncStorage value above 2 MB, and a character takes up to 3 bytes.
const CHUNK_LENGTH = 500_000;

const getChunkKey = (key: string, index: number): string => `${key}:${index}`;

async function listChunkKeys(key: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((storedKey) => storedKey.startsWith(`${key}:`));
}

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    // Half of a surrogate pair cannot be encoded, so a chunk never ends inside one.
    const isInsidePair = (value.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH + (isInsidePair ? 1 : 0);
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

/** AsyncStorage for large values. `key` holds the number of chunks. */
export const chunkedStorage = {
  async getItem(key: string): Promise<string | null> {
    const chunkCount = Number(await AsyncStorage.getItem(key));
    if (!chunkCount) return null;
    const chunkKeys = Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, index));
    return (await AsyncStorage.multiGet(chunkKeys)).map(([, chunk]) => chunk).join("");
  },

  async setItem(key: string, value: string): Promise<void> {
    const entries = splitIntoChunks(value).map((chunk, index): [string, string] => [
      getChunkKey(key, index),
      chunk,
    ]);
    await AsyncStorage.multiSet([...entries, [key, String(entries.length)]]);
  },

  async removeItem(key: string): Promise<void> {
    await AsyncStorage.multiRemove([key, ...(await listChunkKeys(key))]);
  },
};
