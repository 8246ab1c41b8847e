import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const PREVIEW_CONFIG_PATH = path.join(
  ROOT_DIRECTORY,
  'dev/preview/vite.config.mts',
);

function runViteBuild(cwd, outputDirectory, extraArguments = []) {
  return promisify(execFile)(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin/vite'),
    [
      'build',
      '--outDir',
      outputDirectory,
      '--emptyOutDir',
      '--logLevel=warn',
      ...extraArguments,
    ],
    // Playwright sets FORCE_COLOR, and Node warns if NO_COLOR is set too.
    { cwd, env: { ...process.env, FORCE_COLOR: undefined } },
  );
}

export function buildPreview(outputDirectory) {
  return runViteBuild(ROOT_DIRECTORY, outputDirectory, [
    '--config',
    PREVIEW_CONFIG_PATH,
  ]);
}

export function buildConsole(outputDirectory, mode = 'production') {
  return runViteBuild(path.join(ROOT_DIRECTORY, 'web'), outputDirectory, [
    '--mode',
    mode,
  ]);
}
