const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;

/**
 * The `Storage` interface over a Map. Like Android, it takes a value of any size and then cannot
 * read one over 2 MB. `beforeWrite` and `afterWrite` may delay a write or throw to fail it.
 */
export function createMemoryStorage(entries = []) {
  async function write(key, value) {
    const number = storage.writes.push({ key, bytes: Buffer.byteLength(value ?? "") });
    await storage.beforeWrite(number);
    if (value === undefined) storage.data.delete(key);
    else storage.data.set(key, value);
    await storage.afterWrite(number);
  }

  const storage = {
    data: new Map(entries),
    writes: [],
    beforeWrite(_number) {},
    afterWrite(_number) {},

    failNextWrite() {
      storage.beforeWrite = failAt(storage.writes.length + 1);
    },

    async getItem(key) {
      const value = storage.data.get(key) ?? null;
      if (Buffer.byteLength(value ?? "") > ANDROID_ROW_LIMIT) throw new Error("Row too big");
      return value;
    },
    setItem: (key, value) => write(key, value),
    removeItem: (key) => write(key),
  };
  return storage;
}

/** Fails the writes numbered `first` to `last`. */
export function failAt(first, last = first) {
  return (number) => {
    if (number >= first && number <= last) throw new Error("Disk full");
  };
}
