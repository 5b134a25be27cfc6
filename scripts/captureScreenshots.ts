import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory || outputDirectory.startsWith('-')) {
  console.error('Usage: npm run capture:screenshots -- OUTPUT_DIRECTORY [playwright arguments]');
  process.exit(2);
}

const { status } = spawnSync(
  'playwright',
  ['test', '--config', 'e2e/screenshots/playwright.config.ts', ...playwrightArguments],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
  },
);
process.exit(status ?? 1);
