// Builds the release bundle for each platform and fails if it contains
// development, test or browser code.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|e2e|web|server|node_modules\/(react-dom|react-native-web|maplibre-gl))\//;

function buildBundle(platform, bundlePath) {
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    { stdio: 'inherit' },
  );
}

function findForbiddenSources(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .map(source => path.relative(process.cwd(), source))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'crewlight-bundles-'));
try {
  for (const platform of ['android', 'ios']) {
    const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
    buildBundle(platform, bundlePath);
    const forbiddenSources = findForbiddenSources(bundlePath);
    if (forbiddenSources.length > 0) {
      throw new Error(
        `The ${platform} bundle contains ${forbiddenSources.join(', ')}`,
      );
    }
    console.log(`${platform} bundle: ${statSync(bundlePath).size} bytes`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
