#!/usr/bin/env node
import { resolve } from 'node:path';
import { ROLES, type Role } from '@hanin/contract/members';
import { Argument, Command } from 'commander';
import { runAdminTask } from './commands/admin';
import { demo } from './commands/demo';
import { restore } from './commands/restore';
import { serve } from './commands/serve';
import { OperatorError } from './platform/settings';

const MEMBER = 'their email address or nickname';

const program = new Command('korean-expat-community');
program.command('start', { isDefault: true }).description('serve the API, chat and web app').action(serve);
program.command('demo').description('serve sample content from memory').action(demo);

const admin = program.command('admin').description('operator tasks');
admin
  .command('grant')
  .description("set a member's role")
  .argument('<member>', MEMBER)
  .addArgument(new Argument('<role>').choices(ROLES))
  .action((member: string, role: Role) => runAdminTask(process.env, 'grantRole', member, role).then(console.log));
admin
  .command('reset-link')
  .description('print a link with which a member sets a new password')
  .argument('<member>', MEMBER)
  .action((member: string) => runAdminTask(process.env, 'printResetLink', member).then(console.log));
admin
  .command('backup')
  .description('save the database and photos to a new folder; the server may keep running')
  .argument('<folder>')
  .action((folder: string) => runAdminTask(process.env, 'backUp', resolve(folder)).then(console.log));
admin
  .command('restore')
  .description('fill a new installation, embedded or PostgreSQL, from a backup')
  .argument('<folder>')
  .action((folder: string) => restore(process.env, resolve(folder)).then(console.log));

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
