import type { ResourceProps } from 'react-admin';

import { changeResource } from './changes/change-resource';
import { duplicateResource } from './duplicates/duplicate-resource';
import { filesResource } from './files/files-resource';
import { giftResource } from './gifts/gift-resource';
import { holidayResource } from './holidays/holiday-resource';
import { messageResource } from './messages/message-resource';
import { providerResource } from './providers/provider-resource';
import { reportResource } from './reports/report-resource';
import { templateResource } from './templates/template-resource';

/** In the order of the menu. */
export const RESOURCES: ResourceProps[] = [
  providerResource,
  reportResource,
  duplicateResource,
  giftResource,
  messageResource,
  holidayResource,
  templateResource,
  filesResource,
  changeResource,
];
