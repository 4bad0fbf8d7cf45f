import type { Credentials } from '@petcare/domain/accounts/credentials';

import { Refusal } from '../core/refusal';
import { type AttemptLimit, forgetAttempts, type LimitContext, spendAttempt } from './attempt-limits';
import { passwordMatches } from './passwords';

/** Generous, because Thai mobile networks put many people behind one address. */
export const PER_ADDRESS: AttemptLimit = { name: 'address', max: 300, windowMinutes: 1 };

/** Wrong passwords in a row. An owner and an admin with the same e-mail address count apart. */
export const PER_ACCOUNT = {
  owner: { name: 'owner-password', max: 10, windowMinutes: 15 },
  admin: { name: 'admin-password', max: 10, windowMinutes: 15 },
} satisfies Record<string, AttemptLimit>;

interface SignIn<Account> extends Credentials {
  kind: keyof typeof PER_ACCOUNT;
  /** The client's network address. */
  ip: string;
  /** Whoever has this e-mail address, if anyone does. */
  account: Account | undefined;
}

/** Gives the account back if the password is its own. An unknown e-mail address is treated as a wrong password. */
export async function checkSignIn<Account extends { passwordHash: string | null }>(
  context: LimitContext,
  { kind, email, password, ip, account }: SignIn<Account>,
): Promise<Account> {
  await spendAttempt(context, PER_ADDRESS, ip);
  await spendAttempt(context, PER_ACCOUNT[kind], email);
  const matches = await passwordMatches(password, account?.passwordHash);
  if (!account || !matches) throw new Refusal('WRONG_PASSWORD', 'Wrong password');
  await forgetAttempts(context.database, PER_ACCOUNT[kind], email);
  return account;
}
