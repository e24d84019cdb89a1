import { expect, test as baseTest, type BrowserContext, type Page } from '@playwright/test';

import { ApiClient } from './ApiClient';
import { ApiServer } from './ApiServer';
import { NOON_TIME_ZONE } from './timeZone';

interface TestFixtures {
  /** A new account. */
  caregiver: ApiClient;
  /** A second phone, with its own storage. */
  secondPage: Page;
}

export interface WorkerOptions {
  /** Environment variables that override the server's development settings. */
  serverVariables: Record<string, string>;
}

/** Points a browser context at the server, and returns the list that collects its uncaught errors. */
async function prepareContext(context: BrowserContext, server: ApiServer) {
  const uncaughtErrors: string[] = [];
  context.on('weberror', (webError) => uncaughtErrors.push(webError.error().message));
  await context.addInitScript((apiUrl) => (window.pictostepApiUrl = apiUrl), server.url);
  // A phone has the sounds in its bundle, so they must load in an offline context too.
  await context.route(/\.wav/, (route) => route.fulfill({ path: 'frontend/assets/sounds/done.wav' }));
  return uncaughtErrors;
}

export const test = baseTest.extend<TestFixtures, WorkerOptions & { server: ApiServer }>({
  timezoneId: NOON_TIME_ZONE,

  serverVariables: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverVariables }, use) => {
      const server = await ApiServer.createServer(serverVariables);
      await use(server);
      await server.destroyServer();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  context: async ({ context, server }, use) => {
    const uncaughtErrors = await prepareContext(context, server);
    await use(context);
    expect(uncaughtErrors).toEqual([]);
  },

  secondPage: async ({ browser, server }, use) => {
    const context = await browser.newContext();
    const uncaughtErrors = await prepareContext(context, server);
    await use(await context.newPage());
    await context.close();
    expect(uncaughtErrors).toEqual([]);
  },

  caregiver: async ({ server }, use) => use(await new ApiClient(server.url).signUp()),
});

export { expect };
