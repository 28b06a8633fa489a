import { build } from 'esbuild';
import manifest from './package.json';

await build({
  entryPoints: ['src/main.ts', 'src/commands/*.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The contract is TypeScript source, so it is bundled.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@rumbu/contract'),
});
