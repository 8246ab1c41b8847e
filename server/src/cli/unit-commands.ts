import type { Command } from 'commander';
import { z } from 'zod';
import { parseInput } from '../http/parse-input.ts';
import { releaseDeviceId } from '../units/unit-admin-service.ts';
import { deviceIdSchema } from '../units/unit-schemas.ts';
import { runCommand } from './command-context.ts';

const releaseOptionsSchema = z.object({ deviceId: deviceIdSchema });

export function addUnitCommands(program: Command): void {
  program
    .command('release-device-id')
    .description("let any company add a removed tracker's device id")
    .requiredOption('--device-id <id>', "the removed tracker's device id")
    .action((options: unknown) => {
      const { deviceId } = parseInput(releaseOptionsSchema, options);
      return runCommand(context => releaseDeviceId(context, deviceId));
    });
}
