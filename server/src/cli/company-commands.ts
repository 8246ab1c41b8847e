import type { Command } from 'commander';
import { z } from 'zod';
import { companyInputSchema } from '../companies/company-schemas.ts';
import {
  activateCompany,
  createCompany,
  resetPasswordByLogin,
  suspendCompany,
} from '../companies/operator-service.ts';
import { idParamsSchema } from '../http/common-schemas.ts';
import { parseInput } from '../http/parse-input.ts';
import { loginSchema } from '../users/user-schemas.ts';
import { runCommand } from './command-context.ts';

export function addCompanyCommands(program: Command): void {
  program
    .command('create-company')
    .description('create a company and invite its first admin')
    .requiredOption('--name <name>', 'company name')
    .requiredOption('--admin-login <login>', "the admin's login")
    .option('--admin-name <name>', "the admin's name (default: the login)")
    .requiredOption('--time-zone <zone>', 'IANA name, such as Europe/Berlin')
    .action((options: unknown) => {
      const input = parseInput(companyInputSchema, options);
      return runCommand(context => createCompany(context, input));
    });

  program
    .command('suspend-company')
    .description("end a company's sign-ins, tokens, sockets and ingest")
    .requiredOption('--id <id>', 'company id')
    .action((options: unknown) => {
      const { id } = parseInput(idParamsSchema, options);
      return runCommand(context => suspendCompany(context, id));
    });

  program
    .command('activate-company')
    .description("restore a suspended company's service")
    .requiredOption('--id <id>', 'company id')
    .action((options: unknown) => {
      const { id } = parseInput(idParamsSchema, options);
      return runCommand(context => activateCompany(context, id));
    });

  program
    .command('reset-password')
    .description('issue a new activation code for a locked-out admin')
    .requiredOption('--login <login>', "the admin's login")
    .action((options: unknown) => {
      const { login } = parseInput(z.object({ login: loginSchema }), options);
      return runCommand(context => resetPasswordByLogin(context, login));
    });
}
