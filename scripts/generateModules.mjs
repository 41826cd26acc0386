// Writes generated/: the page scripts and the Reader's fonts, as modules that export strings.
// Web views take source text, and Hermes keeps none for Function.prototype.toString.
import { build } from 'esbuild';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename } from 'node:path';

const ENTRY_DIRECTORY = 'page-scripts/entries';
const OUTPUT_DIRECTORY = 'generated';
const FONT_PACKAGES = {
  literata: { packageName: '@fontsource/literata', family: 'Literata' },
  nunito: { packageName: '@fontsource/nunito', family: 'Nunito' },
  atkinson: { packageName: '@fontsource/atkinson-hyperlegible', family: 'Atkinson Hyperlegible' },
};
const FONT_SUBSETS = ['latin-ext', 'latin'];
const FONT_FACES = [
  { weight: 400, style: 'normal' },
  { weight: 400, style: 'italic' },
  { weight: 700, style: 'normal' },
];

const require = createRequire(import.meta.url);

function writeModule(exportName, value) {
  const source = `export const ${exportName} = ${JSON.stringify(value)};\n`;
  return writeFile(`${OUTPUT_DIRECTORY}/${exportName}.ts`, source);
}

async function generatePageScript(fileName) {
  const { outputFiles } = await build({
    entryPoints: [`${ENTRY_DIRECTORY}/${fileName}`],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    globalName: 'pageScript',
    target: ['safari16', 'chrome90'],
  });
  await writeModule(`${basename(fileName, '.ts')}Script`, outputFiles[0].text);
}

async function createFontFaceCss({ packageName, family }) {
  const unicodeRanges = require(`${packageName}/unicode.json`);
  let css = '';
  for (const subset of FONT_SUBSETS) {
    for (const { weight, style } of FONT_FACES) {
      const fileName = `${basename(packageName)}-${subset}-${weight}-${style}.woff2`;
      const base64 = await readFile(require.resolve(`${packageName}/files/${fileName}`), 'base64');
      css +=
        `@font-face{font-family:'${family}';font-weight:${weight};font-style:${style};` +
        `unicode-range:${unicodeRanges[subset]};src:url(data:font/woff2;base64,${base64})}`;
    }
  }
  return css;
}

async function generateFontModule() {
  const fontFaceCss = {};
  for (const [font, fontPackage] of Object.entries(FONT_PACKAGES)) {
    fontFaceCss[font] = await createFontFaceCss(fontPackage);
  }
  await writeModule('fontFaceCss', fontFaceCss);
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const entryFileNames = await readdir(ENTRY_DIRECTORY);
await Promise.all([...entryFileNames.map(generatePageScript), generateFontModule()]);
