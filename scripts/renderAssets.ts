// Renders the app icon, the splash image, the forms and the Reset moves from the creature's drawing.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { build } from 'esbuild';

import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';
const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
const WEBP_QUALITY = 85;

async function bundleAssetPage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'assetRendering', 'assetPage.tsx')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
  });
  return outputFiles.map((file) => file.text).join('\n');
}

async function renderAssets(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage();
    await page.addScriptTag({ content: await bundleAssetPage() });
    const assets = page.locator('[data-file-name]');
    await assets.first().waitFor();

    for (const asset of await assets.all()) {
      const fileName = String(await asset.getAttribute('data-file-name'));
      await asset.screenshot({
        path: path.join(OUTPUT_DIRECTORY, fileName),
        omitBackground: true,
        quality: fileName.endsWith('.webp') ? WEBP_QUALITY : undefined,
      });
      console.log(`Rendered assets/${fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void renderAssets();
