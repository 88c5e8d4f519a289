/** Returns the names of the browser stores whose raw contents include `text`. SQLite's files are read byte for byte. */
export const findStoresContaining = (page, text) =>
  page.evaluate(async (searchText) => {
    const awaitRequest = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });

    async function* readDirectory(directory) {
      for await (const entry of directory.values()) {
        if (entry.kind === 'directory') yield* readDirectory(entry);
        else yield (await entry.getFile()).text();
      }
    }

    async function* readIndexedDb() {
      for (const { name } of await indexedDB.databases()) {
        const database = await awaitRequest(indexedDB.open(name));
        for (const storeName of database.objectStoreNames) {
          const store = database.transaction(storeName).objectStore(storeName);
          const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(awaitRequest));
          for (const value of [keys, ...values]) yield value instanceof Blob ? value.text() : JSON.stringify(value);
        }
        database.close();
      }
    }

    const contentsByStore = {
      database: await Array.fromAsync(readDirectory(await navigator.storage.getDirectory())),
      files: await Array.fromAsync(readIndexedDb()),
      keyValue: [JSON.stringify([localStorage, sessionStorage])],
    };
    return Object.entries(contentsByStore)
      .filter(([, contents]) => contents.some((content) => content.includes(searchText)))
      .map(([storeName]) => storeName);
  }, text);
