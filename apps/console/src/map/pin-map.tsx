import { Alert, Box } from '@mui/material';
import { lazy, type ReactElement, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import type { PinMapProps } from './maplibre-canvas';

// The map library is as large as the rest of the console, so it comes only when a map is shown.
const MaplibreCanvas = lazy(() => import('./maplibre-canvas'));

/** A map on which a click or a drag places one pin. */
export function PinMap(props: PinMapProps): ReactElement {
  return (
    <Box
      height={320}
      mb={1}
      border={1}
      borderColor="divider"
      borderRadius={1}
      overflow="hidden"
      sx={{ isolation: 'isolate' }}
    >
      <ErrorBoundary
        fallback={<Alert severity="info">The map could not be drawn. Type the coordinates instead.</Alert>}
      >
        <Suspense>
          <MaplibreCanvas {...props} />
        </Suspense>
      </ErrorBoundary>
    </Box>
  );
}
