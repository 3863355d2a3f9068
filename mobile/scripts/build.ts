import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Source map paths start at the repository root. */
const DEV_SOURCE_PATTERN = /^\/dev\//;
const ENTRY_SOURCE_PATTERN = /^\/\w+\/index\.ts$/;

function runExpo(...commandArguments: string[]): void {
  const { status } = spawnSync('expo', commandArguments, { stdio: 'inherit' });
  if (status !== 0) {
    process.exit(1);
  }
}

function assertNoDevSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  if (!sources.some((source) => ENTRY_SOURCE_PATTERN.test(source))) {
    throw new Error(`${sourceMapPath} lacks the entry point, so its path format is not the expected one`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`${sourceMapPath} contains modules from dev/: ${devSources.join(', ')}`);
  }
  console.log(`${sourceMapPath}: ${sources.length} modules, none from dev/`);
}

runExpo('export', '--source-maps', '--output-dir', 'dist');
const sourceMapNames = readdirSync('dist', { recursive: true, encoding: 'utf8' }).filter((name) =>
  name.endsWith('.map'),
);
if (sourceMapNames.length === 0) {
  throw new Error('expo export wrote no source map to dist');
}
sourceMapNames.forEach((name) => assertNoDevSources(path.join('dist', name)));
runExpo('prebuild', '--no-install', '--clean');
