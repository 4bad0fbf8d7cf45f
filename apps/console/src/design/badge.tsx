import { Chip } from '@mui/material';
import { type Tone, TONES } from '@petcare/mobile/src/design/colors';
import type { ReactElement } from 'react';

import { usePalette } from './themes';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const colors = usePalette();
  const { ink, tint } = TONES[tone];
  return (
    <Chip size="small" label={label} sx={{ color: colors[ink], bgcolor: colors[tint], fontWeight: 600 }} />
  );
}
