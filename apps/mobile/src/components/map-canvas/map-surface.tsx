import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type { MapSurfaceProps } from './map-surface-props';
import { MapboxSurface } from './mapbox-surface';

/** A Mapbox view crashes Android without a token, and so does turning telemetry off, which makes a view of its own. */
export function MapSurface(props: MapSurfaceProps): ReactElement | null {
  const [ready, setReady] = useState(false);
  const giveUp = useEffectEvent(props.onUnavailable);

  useEffect(() => {
    const token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
    if (!token) return giveUp('no-token');
    setAccessToken(token).then(
      () => {
        setTelemetryEnabled(false);
        setReady(true);
      },
      () => giveUp('load-failed'),
    );
  }, []);

  return ready ? <MapboxSurface {...props} /> : null;
}
