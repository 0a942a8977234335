/** What a guest does to get an account, and what they can do with one. */

import { expect } from '@playwright/test';
import { PASSWORD, type Account } from './Account';
import { Guest } from './Guest';

export class Member extends Guest {
  field(name: string) {
    return this.page.getByLabel(name, { exact: true }).filter({ visible: true });
  }

  toggle(name: string) {
    return this.page.getByRole('switch', { name, exact: true });
  }

  plan(name: string) {
    return this.page.getByRole('group', { name, exact: true });
  }

  /** Presses a switch, and waits until the server has its new state. */
  async flip(name: string, checked = true) {
    await this.toggle(name).click();
    await expect(this.toggle(name)).toBeChecked({ checked });
    await expect(this.toggle(name)).not.toHaveAttribute('aria-busy', 'true');
  }

  async submitCredentials(email: string, password = PASSWORD) {
    await this.field('Email').fill(email);
    await this.field('Password').fill(password);
    await this.field('Password').press('Enter');
  }

  /** Through the form, from wherever the tabs show. It ends on Settings. */
  async signIn(email: string) {
    await this.goToTab('Settings');
    await this.button('Sign in or create an account').click();
    await this.submitCredentials(email);
    await expect(this.text(email)).toBeVisible();
  }

  /** Opens the app on a device that signed in earlier. */
  async openAs({ server, token }: Account, path = '/') {
    await this.page.addInitScript((held) => {
      if (!sessionStorage.launched) localStorage.token = held;
      sessionStorage.launched = true;
    }, token);
    await this.open(server.url + path);
  }

  async keepOnDevice(name: string) {
    await this.search.fill(name);
    await expect(this.heading('Services')).toBeVisible();
    await this.row(name).click();
    await this.button('Save').click();
    await this.button('Keep on this device').click();
    await expect(this.button('Saved')).toBeVisible();
    await this.button('Back').click();
    await this.search.fill('');
  }

  async allowAlerts() {
    await this.toggle('Outage alerts').click();
    await this.button('Allow').click();
    await expect(this.toggle('Outage alerts')).toBeChecked();
  }

  async comment(text: string) {
    await this.button('Write a comment').click();
    await this.note.fill(text);
    await this.button('Post').click();
  }

  returnToForeground() {
    return this.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
    );
  }

  /** The keys in the device's storage that hold an account's token or data. */
  async accountKeys() {
    const keys = await this.page.evaluate(() => Object.keys(localStorage));
    return keys.filter((key) =>
      /^token$|^cache:\/(profile|saved|entitlement|alerts|blocks)/.test(key),
    );
  }
}
