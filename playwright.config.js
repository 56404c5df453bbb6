const {existsSync} = require('node:fs');
const path = require('node:path');
const {defineConfig} = require('@playwright/test');

const PORT = Number(process.env.TEST_PORT ?? 8091);
const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(path.delimiter)
    .flatMap(folder => NAMES.map(name => path.join(folder, name)))
    .find(existsSync);

if (!executablePath) {
  throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH to its program.');
}

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  fullyParallel: true,
  timeout: 180000,
  expect: {timeout: 15000},
  reporter: 'list',
  projects: [
    {name: 'checks', testMatch: '*.spec.js'},
    {name: 'screenshots', testMatch: 'Screenshots.js'},
  ],
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: {width: 1360, height: 900},
    timezoneId: 'UTC',
    actionTimeout: 15000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath},
  },
  webServer: {
    command: `npm run -s dev -- --port ${PORT} --no-live-reload`,
    url: `http://127.0.0.1:${PORT}/simulator.js`,
    timeout: 600000,
  },
});
