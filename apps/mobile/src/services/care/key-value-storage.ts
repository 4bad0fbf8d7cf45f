/** The part of AsyncStorage that care data needs. Naming it lets the store and sync run outside the app too. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (pairs: [string, string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export const userPrefix = (userId: string): string => `care/${userId}/`;

/** The keys under a prefix, seen without it. */
export function scoped(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  const full = (keys: readonly string[]): string[] => keys.map((key) => prefix + key);
  return {
    getAllKeys: async () =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    multiGet: async (keys) =>
      keys.length === 0
        ? []
        : (await storage.multiGet(full(keys))).map(([key, value]) => [key.slice(prefix.length), value]),
    multiSet: async (pairs) => {
      if (pairs.length > 0) await storage.multiSet(pairs.map(([key, value]) => [prefix + key, value]));
    },
    multiRemove: async (keys) => {
      if (keys.length > 0) await storage.multiRemove(full(keys));
    },
  };
}

export async function readAll(storage: KeyValueStorage): Promise<Map<string, string | null>> {
  return new Map(await storage.multiGet(await storage.getAllKeys()));
}
