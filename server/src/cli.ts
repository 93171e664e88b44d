#!/usr/bin/env node
import { resolve } from 'node:path';
import { CASE_ACTIONS, type CaseAction } from '@hanin/contract/case-rules';
import { ROLES, type Role } from '@hanin/contract/members';
import { REPORT_REASONS } from '@hanin/contract/safety';
import { Argument, Command, Option } from 'commander';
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
  .command('cases')
  .description('list the waiting cases about moderators, which they cannot decide themselves')
  .option('--all', 'list every waiting case')
  .action((options: { all?: boolean }) => runAdminTask(process.env, 'listWaitingCases', options).then(console.log));
admin
  .command('case')
  .description('print a case with its evidence')
  .argument('<id>')
  .action((id: string) => runAdminTask(process.env, 'showCase', id).then(console.log));
admin
  .command('decide')
  .description('decide a case, or change its decision')
  .argument('<id>')
  .addArgument(new Argument('<action>').choices(CASE_ACTIONS))
  .addOption(new Option('--reason <reason>', "the case's own by default").choices(REPORT_REASONS))
  .option('--message <text>', 'a sentence that the member reads')
  .option('--note <text>', 'a note for moderators')
  .option('--hide-item', 'with a suspension or ban, hide the reported item')
  .option('--no-hide-item', 'leave it visible')
  .option('--no-replace-nickname', 'when hiding a profile, leave its nickname')
  .option('--close-others', "close the member's other open cases in the same way")
  .action((id: string, action: CaseAction, options: object) =>
    runAdminTask(process.env, 'decideCase', id, { ...options, action }).then(console.log),
  );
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
