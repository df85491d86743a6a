import { build } from 'esbuild';
import packageJson from './package.json' with { type: 'json' };

// The workspace packages are TypeScript source, so they are bundled. The others stay external.
const external = Object.keys(packageJson.dependencies).filter(
  (name) => !name.startsWith('@tallygrove/'),
);

await build({
  entryPoints: ['src/main.ts', 'src/commands/*.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  external: [...external, 'dequal', 'papaparse'],
});
