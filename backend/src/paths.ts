import { fileURLToPath } from 'node:url';

// The build lands in backend/dist, beside backend/src, so these hold for both.
const besideThis = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = besideThis('../migrations');
export const WEB_APP_DIR = besideThis('../../apps/mobile/dist');
export const CONSOLE_DIR = besideThis('../../apps/console/dist');
export const WORKBOOK_WORKER = besideThis('../dist/workbook-worker.js');
