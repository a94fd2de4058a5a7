import { expect, type Locator } from '@playwright/test';

import { API_URL } from './addresses';
import type { Device } from './Device';

const ANIMATION_DELAY_MS = 700;

/** Asserts that `marker` is on screen, then writes e2e/screenshots/`name`.png. */
export async function captureState(
  device: Device,
  name: string,
  marker: string | RegExp | Locator,
) {
  const locator =
    typeof marker === 'string' || marker instanceof RegExp ? device.getText(marker) : marker;
  await expect(locator.first()).toBeInViewport();
  await device.page.waitForFunction(() =>
    [...document.images].every(image => {
      const { top, bottom } = image.getBoundingClientRect();
      return image.complete || bottom <= 0 || top >= innerHeight;
    }),
  );
  await device.page.waitForTimeout(ANIMATION_DELAY_MS);
  await device.page.screenshot({ path: `e2e/screenshots/${name}.png` });
}

export async function scrollToCenter(locator: Locator) {
  await locator.evaluate(element => element.scrollIntoView({ block: 'center' }));
}

/** Answers `path` with an error that the real server cannot be made to give within a test. */
export async function stubError(device: Device, path: string, status: number, json: object) {
  await device.page.route(API_URL + path, route => route.fulfill({ status, json }));
}

export async function stallRequests(device: Device, path: string) {
  await device.page.route(API_URL + path, () => {});
}
