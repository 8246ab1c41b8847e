import { Command } from 'commander';
import { addCompanyCommands } from './company-commands.ts';
import { addMapCommands } from './map-commands.ts';
import { runProgram } from './run-program.ts';
import { addUnitCommands } from './unit-commands.ts';

const program = new Command('operator').description(
  'Administers the Crewlight database at DATABASE_URL.',
);
addCompanyCommands(program);
addUnitCommands(program);
addMapCommands(program);

await runProgram(() => program.parseAsync());
