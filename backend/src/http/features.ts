import { accountRoutes } from '../accounts/account-routes';
import { signInRoutes } from '../accounts/sign-in-routes';
import { ADMIN_FEATURES } from '../admin/features';
import { careRoutes } from '../care/care-routes';
import type { Feature } from '../core/feature';
import { directoryFeature } from '../providers/directory-feature';
import { healthRoutes } from './health-routes';

export const FEATURES: Feature[] = [
  healthRoutes,
  directoryFeature,
  signInRoutes,
  accountRoutes,
  careRoutes,
  ...ADMIN_FEATURES,
];
