import { buildSync } from 'esbuild';

/** Returns a script that puts the exports of the module at `entryPath` in `globalThis[globalName]`. */
export function bundlePageModule(entryPath: string, globalName: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    globalName: 'pageModule',
  });
  return `{ ${outputFiles[0].text}; globalThis.${globalName} = pageModule; undefined; }`;
}
