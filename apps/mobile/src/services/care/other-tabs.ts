/** Only a browser can have the app open twice. */
export function onOtherTabWrite(_listener: (key: string | null) => void): () => void {
  return () => {};
}
