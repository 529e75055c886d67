import { build } from 'esbuild';
import { readFile } from 'node:fs/promises';

const serverManifest = JSON.parse(await readFile('package.json', 'utf8'));
const coreManifest = JSON.parse(await readFile('../core/package.json', 'utf8'));
const packageNames = Object.keys({ ...serverManifest.dependencies, ...coreManifest.dependencies });

await build({
  entryPoints: ['src/main.ts', 'src/cli.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // core/ is TypeScript source, so it is compiled in; other packages load from node_modules.
  external: packageNames.filter((name) => name !== '@hearthcut/core'),
});
