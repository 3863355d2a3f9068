import { cp, rm, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from './package.json';

const { name, version, type, dependencies } = packageJson;

await rm('dist', { recursive: true, force: true });

// Contracts has no build of its own, so it is bundled. The runtime dependencies stay external.
await build({
  entryPoints: { main: 'src/main.ts', cli: 'src/cli/main.ts' },
  outdir: 'dist/bin',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(dependencies),
});

// dist is the whole deployment. The lockfile gives it the versions that were tested.
await cp('migrations', 'dist/migrations', { recursive: true });
await cp('data', 'dist/data', { recursive: true });
await cp('../package-lock.json', 'dist/package-lock.json');
const scripts = { start: 'node bin/main.js', cli: 'node bin/cli.js' };
await writeFile(
  'dist/package.json',
  JSON.stringify({ name, version, type, private: true, scripts, dependencies }, null, 2),
);
