import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { MIGRATIONS_DIR } from '../paths';
import { freePort } from './local-postgres';

type Environment = Record<string, string>;

export interface PetcareProcess {
  child: ChildProcess;
  /** All that it has printed so far. */
  output: () => string;
  /** The exit code, or null after a signal. */
  ended: Promise<number | null>;
}

export interface ServerProcess extends PetcareProcess {
  url: string;
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs the built command, as users do. Tests and benchmarks build it first. */
export function spawnPetcare(words: string[], environment: Environment): PetcareProcess {
  const child = spawn(process.execPath, [join(MIGRATIONS_DIR, '../dist/petcare.js'), ...words], {
    env: { PATH: process.env.PATH, ...environment },
  });
  let printed = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (printed += text));
  return { child, output: () => printed, ended: once(child, 'close').then(([code]) => code) };
}

export async function spawnServer(environment: Environment): Promise<ServerProcess> {
  const port = await freePort();
  const running = spawnPetcare(['serve'], { PORT: String(port), ...environment });
  const url = `http://127.0.0.1:${port}`;
  await new Promise<void>((resolve, reject) => {
    const watch = (): void => {
      if (!running.output().includes(url)) return;
      running.child.stdout?.off('data', watch);
      resolve();
    };
    running.child.stdout?.on('data', watch);
    void running.ended.then(() => reject(new Error(running.output())));
  });
  return {
    ...running,
    url,
    stop: (signal = 'SIGTERM') => {
      running.child.kill(signal);
      return running.ended;
    },
  };
}
