import { build } from 'esbuild';
import packageJson from './package.json';

// Contracts has no build of its own, so it is bundled. The runtime dependencies stay external.
await build({
  entryPoints: { main: 'src/main.ts', cli: 'src/cli/main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(packageJson.dependencies),
});
