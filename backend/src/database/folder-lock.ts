import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { tryLock } from 'fs-native-extensions';

import { OperatorError } from '../core/operator-error';

/** Takes the operating system's lock on a folder, which a crash releases. Returns the way to release it. */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = openSync(join(folder, 'lock'), 'a+');
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new OperatorError(
    `Another petcare process is using ${resolve(folder)}. Stop it first, or set DATA_DIR to another folder. ` +
      'To load a file while the server runs, upload it in the console at /admin.',
  );
}
