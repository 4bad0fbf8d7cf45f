import type { CareType } from '@petcare/domain/care/records';

import type { IconName } from '@/design/icon-symbols';

export const careIcon = (type: CareType): IconName => (type === 'flea_tick' ? 'fleaTick' : type);
