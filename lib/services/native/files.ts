import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import * as Print from "expo-print";
import * as ExpoSharing from "expo-sharing";
import { Share } from "react-native";

import type { FileStorage, Printing, RemoteFile, Sharing } from "../types";

// Keys are relative because the absolute path of the iOS app container changes with an update.
const storageDirectory = new Directory(Paths.document, "stored-files");

function downloadFile({ url, fileName, headers }: Omit<RemoteFile, "mimeType">): Promise<File> {
  const destination = new File(Paths.cache, fileName.replace(/[^\w.-]+/g, "-"));
  return File.downloadFileAsync(url, destination, { headers, idempotent: true });
}

export const files: FileStorage = {
  readFile: async (uri) => new File(uri),
  async storeFile(uri) {
    const source = new File(uri);
    const fileKey = `${randomUUID()}${source.extension}`;
    storageDirectory.create({ idempotent: true });
    await source.copy(new File(storageDirectory, fileKey));
    return fileKey;
  },
  getStoredFileUri: async (fileKey) => new File(storageDirectory, fileKey).uri,
  async deleteStoredFile(fileKey) {
    const file = new File(storageDirectory, fileKey);
    if (file.exists) file.delete();
  },
};

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile(remoteFile) {
    const { uri } = await downloadFile(remoteFile);
    await ExpoSharing.shareAsync(uri, { mimeType: remoteFile.mimeType });
  },
};

export const printing: Printing = {
  async printPdf(remoteFile) {
    const { uri } = await downloadFile(remoteFile);
    try {
      await Print.printAsync({ uri });
    } catch (error) {
      // iOS rejects with this code when the user closes the print dialog.
      if ((error as { code?: string }).code !== "ERR_PRINT_INCOMPLETE") throw error;
    }
  },
};
