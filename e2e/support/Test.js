import {expect, test as base} from '@playwright/test';
import {driveApp} from './App';
import {drivePhone} from './Phone';

export {expect};

/**
 * Each test starts on a fresh install, on a Tuesday at noon. It fails if the
 * page logs an error or asks for anything beyond its own server.
 */
export const test = base.extend({
  hasAccess: [true, {option: true}],
  expectedError: [null, {option: true}],

  phone: [
    async ({page, baseURL, hasAccess, expectedError}, provide) => {
      const problems = [];
      page.on('pageerror', error => problems.push(error.message));
      page.on(
        'console',
        line => line.type() === 'error' && problems.push(line.text()),
      );
      page.on('request', request => {
        const url = request.url();
        return (
          url.startsWith('http') &&
          !url.startsWith(baseURL) &&
          problems.push(url)
        );
      });
      const phone = drivePhone(page);
      await phone.open();
      await phone.setClock('2027-01-05T12:00');
      await phone.flip('Access granted', hasAccess);
      await provide(phone);
      expect(problems.filter(problem => !expectedError?.test(problem))).toEqual(
        [],
      );
    },
    {auto: true},
  ],

  app: ({page}, provide) => provide(driveApp(page)),
});
