import { emailSchema, type Role } from '@egx/rules/accounts';
import type { Command } from 'commander';
import { AdminError, printLines, runWithDatabase, type AdminContext } from './context';

export function addEditorCommands(program: Command, context: AdminContext): void {
  program
    .command('grant-editor <email>')
    .description('give an existing account the editor role')
    .action((email: string) => setRole(context, email, 'editor'));
  program
    .command('revoke-editor <email>')
    .description('take the editor role from an account')
    .action((email: string) => setRole(context, email, 'user'));
  program
    .command('list-editors')
    .description("print each editor's e-mail address")
    .action(() => printEditors(context));
}

async function setRole(context: AdminContext, enteredEmail: string, role: Role): Promise<void> {
  const email = emailSchema.cast(enteredEmail);
  const { numUpdatedRows } = await runWithDatabase(context, (db) =>
    db.updateTable('users').set({ role }).where('email', '=', email).executeTakeFirstOrThrow(),
  );
  if (!numUpdatedRows) throw new AdminError(`No account has the address ${email}. Sign up in the app first.`);
  context.output.log(`${email} has the role ${role}.`);
}

async function printEditors(context: AdminContext): Promise<void> {
  const editors = await runWithDatabase(context, (db) =>
    db.selectFrom('users').select('email').where('role', '=', 'editor').orderBy('email').execute(),
  );
  const emails = editors.map(({ email }) => email);
  printLines(context, emails, 'No editors. Add one with grant-editor.');
}
