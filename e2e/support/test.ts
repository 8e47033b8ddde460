import { test as baseTest, expect, type Page } from '@playwright/test';

import { AppDriver } from './appDriver';

// Chromium logs every 4xx response and lost connection, which tests provoke on purpose.
const NETWORK_MESSAGE = /Failed to load resource|WebSocket connection|Disconnected from Metro/;

function collectConsoleProblems(page: Page, problems: string[]): void {
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type()) && !NETWORK_MESSAGE.test(message.text());
    if (isProblem) problems.push(message.text());
  });
}

interface Fixtures {
  fontScale: number;
  consoleProblems: string[];
  app: AppDriver;
  /** A second phone, with its own storage. */
  secondApp: AppDriver;
}

/** Fails any test during which the app logs an error or a warning. */
export const test = baseTest.extend<Fixtures>({
  fontScale: [1, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  consoleProblems: async ({}, provide) => {
    const problems: string[] = [];
    await provide(problems);
    expect(problems).toEqual([]);
  },

  app: async ({ page, locale, fontScale, consoleProblems }, provide) => {
    collectConsoleProblems(page, consoleProblems);
    await provide(new AppDriver(page, locale?.startsWith('ar') ? 'ar' : 'en', fontScale));
  },

  secondApp: async ({ browser, app, consoleProblems }, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    collectConsoleProblems(page, consoleProblems);
    await provide(new AppDriver(page, app.language));
    await context.close();
  },
});

export { expect };
