import { test as baseTest, expect, type Page } from '@playwright/test';

import { AppDriver, type PhoneOptions } from './AppDriver';

export { expect };

interface WorkerFixtures {
  /** The dev entry point, loaded once per worker. `loadSetup` gives each test a new fake device. */
  devPage: { page: Page; problems: string[] };
}

/** Includes the time that Metro takes for the first bundle. */
const PAGE_LOAD_TIMEOUT_MS = 300_000;

/** Adds the `app` fixture. It fails a test on a console error or a request to another host. */
export const test = baseTest.extend<PhoneOptions & { app: AppDriver }, WorkerFixtures>({
  languageTag: ['en-US', { option: true }],
  phoneModelName: ['standard', { option: true }],
  fontScale: [1, { option: true }],

  devPage: [
    async ({ browser }, runTests, { project }) => {
      const page = await browser.newPage(project.use);
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
      page.on('console', (message) => {
        if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
      });
      await page.route(/^https?:\/\/(?!localhost[:/])/, (route) => {
        problems.push(`External request: ${route.request().url()}`);
        return route.abort();
      });
      await page.goto('/', { timeout: PAGE_LOAD_TIMEOUT_MS });
      await runTests({ page, problems });
    },
    { scope: 'worker', timeout: PAGE_LOAD_TIMEOUT_MS },
  ],

  app: async ({ devPage: { page, problems }, languageTag, phoneModelName, fontScale }, runTest) => {
    const app = new AppDriver(page, { languageTag, phoneModelName, fontScale });
    await runTest(app);
    const isExpected = (problem: string) =>
      app.expectedErrorText !== null && problem.includes(app.expectedErrorText);
    expect(problems.splice(0).filter((problem) => !isExpected(problem))).toEqual([]);
  },
});
