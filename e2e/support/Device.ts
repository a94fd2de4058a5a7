import {
  expect,
  type BrowserContext,
  type CDPSession,
  type Locator,
  type Page,
} from '@playwright/test';

import { API_URL } from './addresses';
import {
  buildWatchlistItem,
  createClientAddress,
  FILM_IDS,
  readSignInCode,
  type FilmTitle,
} from './server';

const LONG_PRESS_DURATION_MS = 900;

/** One phone: a browser context with its own storage, driven by touch. */
export class Device {
  private constructor(
    readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  static async launch(context: BrowserContext) {
    const address = createClientAddress();
    await context.route(`${API_URL}/auth/code`, route =>
      route.continue({ headers: { ...route.request().headers(), 'X-Forwarded-For': address } }),
    );
    const page = await context.newPage();
    const session = await context.newCDPSession(page);
    const hasNotch = page.viewportSize()!.height > 700;
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
    });
    await page.goto('/');
    await page.getByRole('tab').first().waitFor();
    return new Device(page, session);
  }

  get promptField() {
    return this.page.getByRole('textbox', { name: 'Describe the films you want' });
  }

  get cards() {
    return this.page.getByTestId('result-card');
  }

  get rows() {
    return this.page.getByTestId('watchlist-row');
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getRow(title: string) {
    return this.rows.filter({ hasText: title });
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).tap();
  }

  async openTab(name: 'Search' | 'Watchlist' | 'Account') {
    await this.page.getByRole('tab', { name }).tap();
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  async submitPrompt(prompt: string) {
    await this.promptField.fill(prompt);
    await this.tapButton('Search');
  }

  /** Waits for the running search to finish, and returns its titles. */
  async waitForResults() {
    await this.getButton('Try again').waitFor();
    return this.cards.getByRole('heading').allTextContents();
  }

  async searchFilms(prompt: string) {
    await this.submitPrompt(prompt);
    return this.waitForResults();
  }

  async requestCode(email: string) {
    await this.openTab('Account');
    await this.page.getByRole('textbox', { name: 'Email' }).fill(email);
    await this.tapButton('Send code');
  }

  async enterCode(code: string) {
    await this.page.getByRole('textbox', { name: '6-digit code' }).fill(code);
  }

  async signIn(email: string) {
    await this.requestCode(email);
    await this.getText('Check your email').waitFor();
    await this.enterCode(await readSignInCode(email));
    await expect(this.getButton('Delete account')).toBeVisible();
  }

  /** Stores a guest's watchlist, newest first, and restarts the app. */
  async seedWatchlist(titles: FilmTitle[]) {
    await this.storeItems(
      await Promise.all(titles.map((title, index) => buildWatchlistItem(FILM_IDS[title], index))),
    );
  }

  async storeItems(items: { film_id: number }[]) {
    await this.page.evaluate(records => {
      for (const item of records) {
        const record = { version: 1, data: { sync_state: 'local', ...item } };
        localStorage.setItem(`watchlist/${item.film_id}`, JSON.stringify(record));
      }
    }, items);
    await this.page.reload();
  }

  /** Returns the headers with which the app identifies itself. */
  async readCredentials() {
    return this.page.evaluate(() => {
      const token = localStorage.getItem('session-token');
      const { deviceId } = JSON.parse(localStorage.getItem('settings/current')!).data;
      return { 'X-Device-Id': deviceId, ...(token && { Authorization: `Bearer ${token}` }) };
    });
  }

  async longPress(target: Locator) {
    await this.startTouch(target);
    await this.page.waitForTimeout(LONG_PRESS_DURATION_MS);
    await this.endTouch();
  }

  /** Drags from the center of `target`, and keeps the finger down. */
  async dragBy(target: Locator, distanceX: number, distanceY = 0) {
    await this.moveTouch(await this.startTouch(target), distanceX, distanceY);
  }

  /** Long-presses `target`, then drags with the same touch, and keeps the finger down. */
  async longPressAndDragBy(target: Locator, distanceX: number) {
    const origin = await this.startTouch(target);
    await this.page.waitForTimeout(LONG_PRESS_DURATION_MS);
    await this.moveTouch(origin, distanceX, 0);
  }

  async endTouch() {
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  private async startTouch(target: Locator) {
    await target.scrollIntoViewIfNeeded();
    const box = (await target.boundingBox())!;
    const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    await this.session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
    });
    return point;
  }

  private async moveTouch(
    { x, y }: { x: number; y: number },
    distanceX: number,
    distanceY: number,
  ) {
    for (let step = 1; step <= 10; step++) {
      const touchPoints = [{ x: x + (distanceX * step) / 10, y: y + (distanceY * step) / 10 }];
      await this.session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    }
  }
}
