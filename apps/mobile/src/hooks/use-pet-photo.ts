import { useEffect, useState } from 'react';

import { photoUri, useCare } from '@/stores/care-store';

/** Where to show a photo from, once it is on the device. A missing one is tried again after each sync. */
export function usePetPhoto(photoId: string | null): string | undefined {
  const [found, setFound] = useState<{ id: string; uri: string | undefined }>();
  const uri = found?.id === photoId ? found.uri : undefined;
  const isMissing = photoId !== null && !uri;
  const attempt = useCare((state) => (isMissing ? state.syncCount : undefined));

  useEffect(() => {
    if (photoId === null || attempt === undefined) return;
    let isWanted = true;
    photoUri(photoId).then(
      (saved) => isWanted && setFound({ id: photoId, uri: saved }),
      () => {},
    );
    return () => {
      isWanted = false;
    };
  }, [photoId, attempt]);

  return uri;
}
