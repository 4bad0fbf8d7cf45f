#!/usr/bin/env node
import { program } from 'commander';

import { OperatorError } from './core/operator-error';

// Each command is loaded when it runs, so that the server never holds the others' libraries in memory.
program.name('petcare').description('The Pet Care Vet Locator server and its content tools.');

program
  .command('serve')
  .description('serve the API, the browser app and the console')
  .option('--dev', 'write one-time sign-in codes to the log')
  .action(async (options) => (await import('./commands/serve')).serve(options));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
