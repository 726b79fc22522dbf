import {existsSync} from 'node:fs';
import path from 'node:path';
import {defineConfig} from '@playwright/test';

const PREVIEW_URL = 'http://localhost:8081';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory: string) =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      'Chromium is not on PATH; set CHROMIUM_PATH to its executable',
    );
  }
  return executablePath;
}

export default defineConfig({
  // The first page load compiles the bundle.
  timeout: 300_000,
  expect: {timeout: 30_000},
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 60_000,
    colorScheme: 'dark',
    timezoneId: 'UTC',
    viewport: {width: 1340, height: 1000},
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**'},
    {name: 'screenshots', testDir: 'e2e/screenshots'},
  ],
  webServer: {
    command: 'npm run dev',
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
