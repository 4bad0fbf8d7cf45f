import type { ImportKind } from '@petcare/domain/imports/report';

import type { SheetKind } from '../sheets/sheet-kind';
import { holidaySheet } from './holidays';
import { providerSheet } from './providers';

export const SHEET_KINDS: Record<ImportKind, SheetKind> = {
  providers: providerSheet,
  holidays: holidaySheet,
};
