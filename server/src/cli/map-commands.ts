import { Presets, SingleBar } from 'cli-progress';
import type { Command } from 'commander';
import { listActiveCompanies } from '../companies/company-repository.ts';
import { importMapFile } from '../geo/import/map-importer.ts';
import { getCompanyRoom } from '../realtime/rooms.ts';
import { runCommand, type CommandContext } from './command-context.ts';

interface ImportMapOptions {
  houseNumberFirst?: boolean;
}

async function runMapImport(
  context: CommandContext,
  filePath: string,
  options: ImportMapOptions,
) {
  const progressBar = new SingleBar(
    { format: '{bar} {percentage}% {stepName}', noTTYOutput: true },
    Presets.shades_classic,
  );
  progressBar.start(1, 0, { stepName: 'Preparing the database' });
  try {
    const summary = await importMapFile(context, filePath, {
      isHouseNumberFirst: options.houseNumberFirst,
      onProgress: (fraction, stepName) =>
        progressBar.update(fraction, { stepName }),
    });
    const companies = await listActiveCompanies(context.database);
    const rooms = companies.map(({ id }) => getCompanyRoom(id));
    context.publisher.invalidateTags(rooms, ['Geo']);
    return summary;
  } finally {
    progressBar.stop();
  }
}

export function addMapCommands(program: Command): void {
  program
    .command('import-map')
    .description('replace the map with an OpenStreetMap extract')
    .argument('<file>', 'path of an .osm.pbf file')
    .option(
      '--house-number-first',
      'write "5 Main Street", not "Main Street 5"',
    )
    .action((filePath: string, options: ImportMapOptions) =>
      runCommand(context => runMapImport(context, filePath, options)),
    );
}
