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

program
  .command('backup <file>')
  .description('copy the whole database to a file')
  .action(async (file) => (await import('./commands/backup')).backUp(file));

program
  .command('restore <file>')
  .description('load a backup into a new, empty database of either kind')
  .action(async (file) => (await import('./commands/backup')).restore(file));

const admin = program.command('admin').description('manage console accounts');

admin
  .command('add <email>')
  .description(
    'make a console account, or reset its password; asks for the password, or reads standard input',
  )
  .action(async (email) => (await import('./commands/admin')).addAdminCommand(email));

admin
  .command('remove <email>')
  .description('delete a console account and end its sessions')
  .action(async (email) => (await import('./commands/admin')).removeAdminCommand(email));

try {
  await program.parseAsync();
} catch (error) {
  // An error from the operating system, such as a missing folder, already names its cause.
  if (!(error instanceof OperatorError || (error instanceof Error && 'syscall' in error))) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
