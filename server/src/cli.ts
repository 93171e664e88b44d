#!/usr/bin/env node
import { ROLES, type Role } from '@hanin/contract/members';
import { Argument, Command } from 'commander';
import { demo } from './commands/demo';
import { grantRole } from './commands/grant';
import { serve } from './commands/serve';
import { withApp } from './commands/with-app';
import { OperatorError } from './platform/settings';

const program = new Command('korean-expat-community');
program.command('start', { isDefault: true }).description('serve the API, chat and web app').action(serve);
program.command('demo').description('serve sample content from memory').action(demo);

const admin = program.command('admin').description('operator tasks');
admin
  .command('grant')
  .description("set a member's role")
  .argument('<email>')
  .addArgument(new Argument('<role>').choices(ROLES))
  .action((email: string, role: Role) => withApp((ctx) => grantRole(ctx, email, role)));

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
