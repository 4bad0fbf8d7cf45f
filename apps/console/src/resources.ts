import type { ResourceProps } from 'react-admin';

import { changeResource } from './changes/change-resource';
import { duplicateResource } from './duplicates/duplicate-resource';
import { filesResource } from './files/files-resource';
import { holidayResource } from './holidays/holiday-resource';
import { providerResource } from './providers/provider-resource';

/** In the order of the menu. */
export const RESOURCES: ResourceProps[] = [
  providerResource,
  duplicateResource,
  holidayResource,
  filesResource,
  changeResource,
];
