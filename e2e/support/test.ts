import { test as base, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { emulatePhone, type PhoneOptions } from './emulatePhone';

export { expect };
export { SAMPLE_VINS } from '../../server/dev/samples/sampleVehicles';

/** Chromium logs this for every error status, including those that a test asks for. */
const HTTP_STATUS_MESSAGE = 'Failed to load resource';

/** Adds the `app` fixture, and fails a test whose page throws or logs an error. */
export const test = base.extend<{ app: AppDriver; phone: PhoneOptions | null }>({
  phone: [null, { option: true }],
  app: async ({ page, phone }, runTest) => {
    if (phone) await emulatePhone(page, phone);
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error' && !message.text().startsWith(HTTP_STATUS_MESSAGE)) {
        errors.push(message.text());
      }
    });

    await runTest(new AppDriver(page));

    expect(errors).toEqual([]);
  },
});
