import { expect, type Page } from '@playwright/test';

import {
  PREVIEW_STATE_KEY,
  type PreviewState,
  TOKENS_KEY,
} from '../../dev/preview/previewState';
import type { Account } from './accounts';
import { API_URL, PREVIEW_URL } from './environment';

const API_URL_PATTERN = `${API_URL}/**`;

/** One browser context, seen as a phone with the app installed. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly initialState: Partial<PreviewState>,
  ) {}

  /** Starts the app, signed in when `account` is given. */
  async launchApp(
    account?: Account,
    state: Partial<PreviewState> = {},
  ): Promise<void> {
    const items = {
      [PREVIEW_STATE_KEY]: { ...this.initialState, ...state },
      [TOKENS_KEY]: account?.tokens ?? null,
    };
    const localStorage = Object.entries(items).map(([name, value]) => ({
      name,
      value: JSON.stringify(value),
    }));
    await this.page.context().setStorageState({
      cookies: [],
      origins: [{ origin: PREVIEW_URL, localStorage }],
    });
    await this.page.goto('/');
    await this.waitForFirstScreen();
  }

  /** A cold start that keeps the tokens, the cache and the notifications. */
  async restartApp(): Promise<void> {
    await this.page.reload();
    await this.waitForFirstScreen();
  }

  /** Changes the simulated room or the phone, as the preview's controls do. */
  async updateState(changes: Partial<PreviewState>): Promise<void> {
    await this.page.evaluate(
      values => window.chorongPreview.updateState(values),
      changes,
    );
  }

  getState(): Promise<PreviewState> {
    return this.page.evaluate(() => window.chorongPreview.getState());
  }

  /** Airplane mode. Unlike `context.setOffline`, it lets `restartApp` load the bundle. */
  async setOffline(isOffline: boolean): Promise<void> {
    await this.setServerReachable(!isOffline);
    await this.updateState({ isOffline });
  }

  /** Fails every request while the phone still reports a connection. */
  async setServerReachable(isReachable: boolean): Promise<void> {
    if (isReachable) {
      await this.page.context().unroute(API_URL_PATTERN);
    } else {
      await this.page.context().route(API_URL_PATTERN, route => route.abort());
    }
  }

  /** Holds the requests to `apiPath`, a glob such as `/children*`, until the returned function is called. */
  async holdRequests(apiPath: string): Promise<() => void> {
    let releaseRequests!: () => void;
    const released = new Promise<void>(resolve => (releaseRequests = resolve));
    await this.page.route(API_URL + apiPath, async route => {
      await released;
      await route.fallback();
    });
    return releaseRequests;
  }

  /** Answers the requests to `apiPath` with a server error until the returned function is called. */
  async failRequests(apiPath: string): Promise<() => Promise<void>> {
    await this.page.route(API_URL + apiPath, route =>
      route.fulfill({
        status: 500,
        json: { code: 'server_error', detail: 'Simulated failure.' },
      }),
    );
    return () => this.page.unroute(API_URL + apiPath);
  }

  /** Confirms `date` (YYYY-MM-DD) in the open date picker. */
  async pickDate(date: string): Promise<void> {
    const input = this.page.getByTestId('date-picker');
    await input.fill(date);
    await input.press('Enter');
  }

  private async waitForFirstScreen(): Promise<void> {
    await expect(this.page.locator('body')).toHaveAttribute(
      'data-ready',
      'true',
    );
  }
}
