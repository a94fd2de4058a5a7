import { test as base, expect } from '@playwright/test';

import { Device } from './Device';

export { expect };

export const test = base.extend<{ device: Device; secondDevice: Device }>({
  device: async ({ context }, provide) => {
    const uncaughtErrors: string[] = [];
    context.on('weberror', webError => uncaughtErrors.push(webError.error().message));
    await provide(await Device.launch(context));
    expect(uncaughtErrors).toEqual([]);
  },
  secondDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await Device.launch(context));
    await context.close();
  },
});
