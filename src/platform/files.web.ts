import { getDocumentAsync } from "expo-document-picker";
import { fileTypeOf } from "./file-types";
import type { Files } from "./services";

/** A browser's cache is the latest export, kept in memory. */
let cachedUrl = "";

export const files: Files = {
  writeToCache(name, text) {
    files.clearCache();
    cachedUrl = URL.createObjectURL(new Blob([text], { type: fileTypeOf(name).mimeType }));
    return name;
  },

  clearCache: () => URL.revokeObjectURL(cachedUrl),

  async shareFile(path) {
    Object.assign(document.createElement("a"), { href: cachedUrl, download: path }).click();
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
    const asset = assets?.[0];
    const file = asset?.file;
    if (!file) return null;
    return {
      size: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      release: () => URL.revokeObjectURL(asset.uri),
    };
  },
};
