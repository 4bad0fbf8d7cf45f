// One password can reach us in several Unicode spellings, depending on the keyboard.
const normalised = (password: string): string => password.normalize('NFKC');

/** Argon2id at the library's defaults, which are OWASP's: 19 MiB and two passes. */
export async function hashPassword(password: string): Promise<string> {
  const { hash } = await import('@node-rs/argon2');
  return hash(normalised(password));
}

/** Takes as long without a stored hash as with one, so that timing does not tell who has an account. */
export async function passwordMatches(password: string, storedHash?: string | null): Promise<boolean> {
  if (!storedHash) {
    await hashPassword(password);
    return false;
  }
  const { verify } = await import('@node-rs/argon2');
  return verify(storedHash, normalised(password));
}
