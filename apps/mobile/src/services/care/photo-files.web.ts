import { createStore, del, get, keys, set } from 'idb-keyval';

import type { PhotoFiles } from './photo-queue';

/** In IndexedDB, which outlives a reload and has room for photos. */
export function photoFilesOf(userId: string): PhotoFiles {
  const store = createStore(`pet-photos-${userId}`, 'photos');
  return {
    list: () => keys<string>(store),
    uriOf: async (id) => {
      const base64 = await get<string>(id, store);
      return base64 && `data:image/jpeg;base64,${base64}`;
    },
    read: (id) => get<string>(id, store),
    write: (id, base64) => set(id, base64, store),
    remove: (id) => del(id, store),
  };
}
