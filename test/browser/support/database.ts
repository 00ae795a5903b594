/** Writes entries to the app's IndexedDB, and returns everything that it then holds. */
export function accessDatabase(page, entries = []) {
  return page.evaluate(async (toWrite) => {
    const settled = (request) =>
      new Promise((resolve, reject) => {
        request.addEventListener("success", () => resolve(request.result));
        request.addEventListener("complete", resolve);
        request.addEventListener("error", () => reject(request.error));
      });
    const opening = indexedDB.open("fourlane", 1);
    opening.addEventListener("upgradeneeded", () => opening.result.createObjectStore("entries"));
    const database = await settled(opening);
    const store = database.transaction("entries", "readwrite").objectStore("entries");
    for (const [key, value] of toWrite) store.put(value, key);
    const [keys, values] = await Promise.all(
      [store.getAllKeys(), store.getAll(), store.transaction].map(settled),
    );
    database.close();
    return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
  }, entries);
}

/** Counts the page's writes in `window.writes`, and fails the one numbered `window.failingWrite`. */
export function watchWrites(page) {
  return page.addInitScript(() => {
    const { put } = IDBObjectStore.prototype;
    window.writes = 0;
    IDBObjectStore.prototype.put = function (...args) {
      if (++window.writes === window.failingWrite)
        throw new DOMException("Full", "QuotaExceededError");
      return put.apply(this, args);
    };
  });
}
