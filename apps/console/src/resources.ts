import type { ResourceProps } from 'react-admin';

import { holidayResource } from './holidays/holiday-resource';

/** In the order of the menu. */
export const RESOURCES: ResourceProps[] = [holidayResource];
