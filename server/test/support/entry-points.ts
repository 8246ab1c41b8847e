import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

/** Compiles the programs that tests start, because tsx would more than double each start-up. */
export async function compileEntryPoints() {
  // Two levels below the package, where the code expects to be relative to the migrations.
  const outputDirectory = await mkdtemp(
    path.resolve('node_modules/.crewlight-test-'),
  );
  await build({
    entryPoints: [
      'src/main.ts',
      'src/cli/operator.ts',
      'test/support/restartable-server.ts',
    ],
    entryNames: '[name]',
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
  });
  return {
    serverPath: path.join(outputDirectory, 'main.mjs'),
    operatorPath: path.join(outputDirectory, 'operator.mjs'),
    restartableServerPath: path.join(outputDirectory, 'restartable-server.mjs'),
    removeFiles: () => rm(outputDirectory, { recursive: true }),
  };
}
