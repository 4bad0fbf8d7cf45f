import type { ImportKind } from '@petcare/domain/imports/report';

import type { SheetKind } from '../sheets/sheet-kind';
import { giftSheet } from './gifts';
import { holidaySheet } from './holidays';
import { messageSheet } from './messages';
import { providerSheet } from './providers';
import { templateSheet } from './templates';

export const SHEET_KINDS: Record<ImportKind, SheetKind> = {
  providers: providerSheet,
  gifts: giftSheet,
  messages: messageSheet,
  templates: templateSheet,
  holidays: holidaySheet,
};
