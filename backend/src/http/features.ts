import { accountRoutes } from '../accounts/account-routes';
import { signInRoutes } from '../accounts/sign-in-routes';
import { ADMIN_FEATURES } from '../admin/features';
import { careRoutes } from '../care/care-routes';
import type { Feature } from '../core/feature';
import { reportRoutes } from '../corrections/report-routes';
import { giftRoutes } from '../gifts/gift-routes';
import { deviceRoutes } from '../inbox/device-routes';
import { inboxRoutes } from '../inbox/inbox-routes';
import { directoryFeature } from '../providers/directory-feature';
import { healthRoutes } from './health-routes';

export const FEATURES: Feature[] = [
  healthRoutes,
  directoryFeature,
  signInRoutes,
  accountRoutes,
  careRoutes,
  giftRoutes,
  inboxRoutes,
  deviceRoutes,
  reportRoutes,
  ...ADMIN_FEATURES,
];
