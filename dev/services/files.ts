import { randomUUID } from "expo-crypto";

import type { FileStorage } from "@/lib/services";

const STORE_NAME = "files";

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function openStore(): Promise<IDBObjectStore> {
  const request = indexedDB.open("slipway-preview");
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  const database = await waitForResult(request);
  return database.transaction(STORE_NAME, "readwrite").objectStore(STORE_NAME);
}

export const files: FileStorage = {
  readFile: async (uri) => (await fetch(uri)).blob(),
  async storeFile(uri) {
    const blob = await files.readFile(uri);
    const fileKey = randomUUID();
    await waitForResult((await openStore()).put(blob, fileKey));
    return fileKey;
  },
  async getStoredFileUri(fileKey) {
    return URL.createObjectURL(await waitForResult<Blob>((await openStore()).get(fileKey)));
  },
  async deleteStoredFile(fileKey) {
    await waitForResult((await openStore()).delete(fileKey));
  },
};
