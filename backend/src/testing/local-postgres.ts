import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface LocalPostgres {
  url: string;
  /** Stops without warning, as a crash would. */
  crash: () => void;
  start: () => void;
  remove: () => void;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

const output = (command: string, ...words: string[]): string =>
  execFileSync(command, words, { encoding: 'utf8' }).trim();

/** Starts the installed PostgreSQL on loopback, on a free port, with its data in a temporary folder. */
export async function startLocalPostgres(parameters: Record<string, string> = {}): Promise<LocalPostgres> {
  const programs = output('pg_config', '--bindir');
  const folder = mkdtempSync(join(tmpdir(), 'petcare-postgres-'));
  // PostgreSQL refuses to run as root.
  const user =
    process.getuid?.() === 0
      ? { uid: Number(output('id', '-u', 'postgres')), gid: Number(output('id', '-g', 'postgres')) }
      : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...words: string[]): void => {
    execFileSync(join(programs, program), ['-D', join(folder, 'data'), ...words], {
      ...user,
      cwd: folder,
      stdio: 'pipe',
    });
  };

  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...parameters,
  }).map(([name, value]) => `-c ${name}=${value}`);
  const start = (): void => run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options.join(' '));
  const crash = (): void => run('pg_ctl', 'stop', '-m', 'immediate');
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crash,
    start,
    remove: () => {
      crash();
      rmSync(folder, { recursive: true });
    },
  };
}
