/** Calls back with each key that another tab writes, or with null when the whole storage is cleared. */
export function onOtherTabWrite(listener: (key: string | null) => void): () => void {
  const onStorage = ({ key }: StorageEvent): void => listener(key);
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
