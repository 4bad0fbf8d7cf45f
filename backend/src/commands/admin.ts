import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';

import { emailSchema, newPasswordSchema, PASSWORD_LENGTH } from '@petcare/domain/accounts/credentials';

import { removeAdmin, saveAdmin } from '../admin/accounts';
import { OperatorError } from '../core/operator-error';
import { withDatabase } from './with-database';

function readEmail(typed: string): string {
  const { data } = emailSchema.safeParse(typed);
  if (!data) throw new OperatorError(`"${typed}" is not an e-mail address.`);
  return data;
}

/** Asks twice without echo at a terminal; otherwise takes the first line of standard input. */
async function readPassword(): Promise<string> {
  const terminal = Boolean(process.stdin.isTTY);
  const noEcho = new Writable({ write: (_chunk, _encoding, done) => done() });
  const reader = createInterface({ input: process.stdin, output: noEcho, terminal, historySize: 0 });
  const lines = reader[Symbol.asyncIterator]();
  const ask = async (prompt: string): Promise<string> => {
    if (terminal) process.stderr.write(prompt);
    const { value = '' } = await lines.next();
    if (terminal) process.stderr.write('\n');
    return value;
  };
  try {
    const password = await ask('Password: ');
    if (!newPasswordSchema.safeParse(password).success)
      throw new OperatorError(
        `Give a password of ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters, at the prompt or on standard input.`,
      );
    if (terminal && password !== (await ask('Once more: ')))
      throw new OperatorError('The two passwords differ.');
    return password;
  } finally {
    reader.close();
  }
}

export async function addAdminCommand(typed: string): Promise<void> {
  const email = readEmail(typed);
  const outcome = await withDatabase(async (database) =>
    saveAdmin(database, { email, password: await readPassword() }),
  );
  console.log(
    outcome === 'added'
      ? `${email} can now sign in at /admin.`
      : `${email} has a new password and is signed out everywhere.`,
  );
}

export async function removeAdminCommand(typed: string): Promise<void> {
  const email = readEmail(typed);
  if (!(await withDatabase((database) => removeAdmin(database, email))))
    throw new OperatorError(`${email} is not an admin.`);
  console.log(`${email} can no longer sign in.`);
}
