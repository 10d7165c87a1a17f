import path from 'node:path';

import { build } from 'esbuild';
import express from 'express';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/theme/colors';

const PAGE_DIRECTORY = path.join(__dirname, '../page');

function formatColorRule(colors: Colors): string {
  const properties = Object.entries(colors).map(([name, value]) => `--${name}: ${value};`);
  return `:root { ${properties.join(' ')} }`;
}

/** Bundles the page and serves it with the app's colors, font and logo. */
export async function createPageRouter() {
  const { outputFiles } = await build({
    entryPoints: [path.join(PAGE_DIRECTORY, 'main.tsx')],
    bundle: true,
    minify: true,
    write: false,
  });
  const colorRules = `${formatColorRule(LIGHT_COLORS)}
    @media (prefers-color-scheme: dark) { ${formatColorRule(DARK_COLORS)} }`;

  return express
    .Router()
    .get('/main.js', (_request, response) => response.type('js').send(outputFiles[0]?.text))
    .get('/colors.css', (_request, response) => response.type('css').send(colorRules))
    .use('/fonts', express.static(path.dirname(require.resolve('@expo-google-fonts/inter'))))
    .use('/assets', express.static(path.join(__dirname, '../../../assets')))
    .use(express.static(path.join(PAGE_DIRECTORY, 'public')));
}
