// An install from a git URL runs `prepare` in a temporary clone and needs the build. So does every install in a
// checkout, which does not. Only the first is started from outside the package's own folder.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { relative } from 'node:path';

const startedOutside = relative('.', realpathSync(process.env.INIT_CWD ?? '.')).startsWith('..');
if (startedOutside && process.env.npm_command !== 'ci') execSync('npm run build', { stdio: 'inherit' });
