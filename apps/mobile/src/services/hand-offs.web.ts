import type { Position } from '@petcare/domain/geo/position';

export async function openWebPage(address: string): Promise<void> {
  window.open(address, '_blank', 'noopener,noreferrer');
}

export const openDirections = ({ lat, lng }: Position): Promise<void> =>
  openWebPage(`https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`);

export async function sharePage(title: string, path: string): Promise<'shared' | 'copied'> {
  const url = location.origin + path;
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  await navigator.share({ title, url }).catch((error: Error) => {
    // Closing the browser's sheet is reported as an error.
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}
