import type { Feature } from '../core/feature';
import { healthRoutes } from './health-routes';

export const FEATURES: Feature[] = [healthRoutes];
