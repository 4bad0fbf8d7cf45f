import type { ReactElement } from 'react';

import { ICON_PATHS } from '@/design/icon-paths.generated';
import type { IconName } from '@/design/icon-symbols';

export function Glyph({ name, size, fill }: { name: IconName; size: number; fill: string }): ReactElement {
  return (
    <svg width={size} height={size} viewBox="0 -960 960 960">
      <path d={ICON_PATHS[name]} fill={fill} />
    </svg>
  );
}
