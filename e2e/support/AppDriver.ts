import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import type { DevSettings } from '../../dev/devSettings';
import type { Session, Tier } from '../../src/services/api/generated/schema';
import { API_URL } from './addresses';

declare const devSettings: { setState: (settings: Partial<DevSettings>) => void };

/** Drives the preview as one new user of the real dev server. */
export class AppDriver {
  readonly email = `buyer-${randomUUID().slice(0, 8)}@example.com`;
  private sessionToken = '';

  constructor(readonly page: Page) {}

  /** Calls the API directly, to arrange or inspect server state. */
  async callApi(method: string, path: string, data?: object) {
    const response = await this.page.request.fetch(API_URL + path, {
      method,
      data,
      headers: { Authorization: `Bearer ${this.sessionToken}` },
      failOnStatusCode: true,
      maxRetries: 1,
    });
    return response.status() === 204 ? null : response.json();
  }

  readLatestEmail(): Promise<{ link: string; code: string }> {
    return this.callApi('GET', `/dev/mail?to=${this.email}`);
  }

  /** Creates the user and a session through the API, then opens Home. */
  async signIn({ zip = '30301', searchedVins = [] as string[], tier = 'free' as Tier } = {}) {
    const { email } = this;
    await this.callApi('POST', '/auth/magic', { email });
    const { code } = await this.readLatestEmail();
    const session: Session = await this.callApi('POST', '/auth/verify', { email, code });
    this.sessionToken = session.sessionToken;
    await this.callApi('PATCH', '/profile', { zip });
    if (tier !== 'free') {
      await this.callApi('PUT', '/dev/tier', { userId: session.profile.id, tier });
    }
    for (const vin of searchedVins) await this.callApi('POST', '/search', { vin });

    // Metro's status page shares the preview's origin, and so its storage, without loading the app.
    await this.page.goto('/status');
    await this.page.evaluate(
      storedSession => localStorage.setItem('dev:session', storedSession),
      JSON.stringify({ sessionToken: session.sessionToken, userId: session.profile.id }),
    );
    await this.restart();
  }

  /** Loads the app again with nothing but its stored data. */
  async restart() {
    await this.page.goto('/');
    await expect(this.getField('VIN')).toBeVisible();
  }

  async setDevSettings(settings: Partial<DevSettings>) {
    await this.page.evaluate(values => devSettings.setState(values), settings);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Ignores the screens under the current one, which stay in the DOM. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async submitVin(vin: string) {
    await this.getField('VIN').fill(vin);
    await this.getField('VIN').press('Enter');
  }

  async openReport(vin: string) {
    await this.submitVin(vin);
    await expect(this.getText('Your report')).toBeVisible();
  }

  /** Enters `text` in the sheet of the input tile with `label`. */
  async enterNumber(label: string, text: string) {
    await this.getButton(new RegExp(`^${label}:`))
      .first()
      .click();
    await this.getField(label).fill(text);
    await this.getButton('Done').click();
  }

  /** Scrolls the Report down until its virtualized list has rendered the card `moduleKey`. */
  async scrollToCard(moduleKey: string): Promise<Locator> {
    const card = this.page.getByTestId(`module-${moduleKey}`);
    while ((await card.count()) === 0) {
      await this.page.getByTestId('report').evaluate(list => (list.scrollTop += 600));
    }
    await card.scrollIntoViewIfNeeded();
    return card;
  }
}
