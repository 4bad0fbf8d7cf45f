import { templateResource } from '../care/template-resource';
import type { Feature } from '../core/feature';
import { reportResource } from '../corrections/report-resource';
import { giftResource } from '../gifts/gift-resource';
import { messageResource } from '../inbox/message-resource';
import { changeLogResource } from './change-log-resource';
import { coverageRoutes } from './coverage';
import { duplicateRoutes } from './duplicate-routes';
import { fileRoutes } from './file-routes';
import { holidayResource } from './holiday-resource';
import { providerResource } from './provider-resource';
import { adminSessionRoutes } from './session-routes';

export const ADMIN_FEATURES: Feature[] = [
  adminSessionRoutes,
  providerResource,
  coverageRoutes,
  duplicateRoutes,
  fileRoutes,
  holidayResource,
  templateResource,
  giftResource,
  messageResource,
  reportResource,
  changeLogResource,
];
