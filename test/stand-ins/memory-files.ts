/** Records what is shared, and answers the picker with `toPick`: a file's text, or null to cancel. */
export function createMemoryFiles() {
  const files = {
    cache: new Map(),
    shared: [],
    toPick: null,

    writeToCache(name, text) {
      files.cache.set(name, text);
      return name;
    },
    clearCache: () => files.cache.clear(),
    async shareFile(path) {
      files.shared.push({ name: path, text: files.cache.get(path) });
    },
    async pickFile() {
      if (files.toPick === null) return null;
      const bytes = new Uint8Array(Buffer.from(files.toPick));
      return { size: bytes.length, readBytes: async () => bytes, release() {} };
    },
  };
  return files;
}
