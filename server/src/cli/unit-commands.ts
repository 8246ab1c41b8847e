import type { Command } from 'commander';

export function addUnitCommands(program: Command): void {
  void program;
}
