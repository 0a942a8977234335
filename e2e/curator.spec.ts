/** The back office at /admin, from a curator's first link to what the app then shows. */

import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { tsImport } from 'tsx/esm/api';
import type * as Appointing from '../backend/src/services/curation/appointCurator';
import { expectNoAxeViolation } from './support/audit';
import type { TestServer } from './support/backend';
import { API, expect, testWithFailures as test } from './support/fixtures';
import type { Guest } from './support/Guest';

const { appointCurator }: typeof Appointing = await tsImport(
  '../backend/src/services/curation/appointCurator.ts',
  import.meta.url,
);

const PASSWORD = 'correct horse battery';
const WIDE = { width: 1280, height: 800 };
const NARROW = { width: 360, height: 740 };

test.use({ viewport: WIDE, actionTimeout: 30_000 });
test.describe.configure({ timeout: 300_000 });

const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });
const follow = (page: Page, name: string) => page.getByRole('link', { name }).first().click();

/** In both themes, one of them in a narrow window. The pictures go with the test's results. */
async function audit(page: Page, screen: string) {
  for (const [colorScheme, size] of [
    ['dark', NARROW],
    ['light', WIDE],
  ] as const) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(size);
    await expectNoAxeViolation(page, `${screen}, ${colorScheme}`);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(size.width);
    await page.screenshot({ path: test.info().outputPath(`${screen}-${colorScheme}.png`) });
  }
}

async function newUser({ api }: TestServer) {
  const email = `${randomUUID()}@example.org`;
  const { body } = await api.post('/auth/signup', { email, password: PASSWORD });
  return { email, token: body.token as string };
}

async function signIn({ page }: Guest, email: string) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await page.keyboard.press('Enter');
}

async function openAsCurator(guest: Guest, server: TestServer, path: string) {
  const { email } = await newUser(server);
  await server.db.updateTable('users').set({ curator: true }).where('email', '=', email).execute();
  await guest.page.goto(path);
  await signIn(guest, email);
  return email;
}

test("a curator's day", async ({ guest, ownServer }) => {
  const { page } = guest;
  const server = await ownServer();
  const { api, db, url } = server;

  await test.step('sets a password from the link, and signs in', async () => {
    await page.goto((await appointCurator(db, 'ada@example.org', url, Date.now())).link);
    await field(page, 'New password').fill(PASSWORD);
    await field(page, 'Repeat the password').fill(PASSWORD);
    await audit(page, 'set-password');
    await guest.button('Set password').click();
    await follow(page, 'Go to sign-in');
    await audit(page, 'sign-in');
    await signIn(guest, 'ada@example.org');
    await expect(page.getByRole('link', { name: 'WhatsApp' })).toBeVisible();
    await audit(page, 'services');
  });

  await test.step('adds a service, after mending a fault', async () => {
    await follow(page, 'Add a service');
    await field(page, 'Name').fill('Quokka Bank');
    await field(page, 'Slug').fill('quokka-bank');
    await field(page, 'Category').selectOption('Banking');
    await field(page, 'Countries').fill('DE, Narnia');
    await field(page, 'Allow alerts').check();
    await guest.button('Save service').click();
    await expect(field(page, 'Countries')).toHaveAccessibleDescription(/^Entry 2 must be/);
    await expect(field(page, 'Countries')).toBeFocused();
    await audit(page, 'service-form');
    await field(page, 'Countries').fill('DE');
    await guest.button('Save service').click();
    await expect(page.getByRole('link', { name: /Quokka Bank.*Alerts/ })).toBeVisible();
  });

  await test.step('makes it a pick', async () => {
    await follow(page, 'Guide picks');
    await page.getByRole('combobox', { name: 'Country' }).selectOption('Germany');
    await guest.search.fill('quokka');
    await guest.button(/^Replace /).click();
    await guest.button('Save picks').click();
    await expect(guest.text(/^Saved\./)).toBeVisible();
    await audit(page, 'guide');
  });

  await test.step('restores a comment, shown as plain text', async () => {
    const path = `/targets/${await api.idOf('quokka-bank')}/comments`;
    const body = '<b>Cards</b> are declined <img src=x>';
    const { id } = (await api.post(path, { body }, await newUser(server))).body;
    for (let flags = 0; flags < 3; flags++) {
      await api.post(`/comments/${id}/flag`, undefined, await newUser(server));
    }
    await follow(page, 'Hidden comments');
    await expect(guest.text(body)).toBeVisible();
    await audit(page, 'hidden-comments');
    await guest.button('Restore').click();
    await expect(guest.text('The comment on Quokka Bank was restored.')).toBeVisible();
    await expect(guest.heading('Nothing to review')).toBeVisible();
    expect((await api.get(path)).body.items).toMatchObject([{ body }]);
  });

  await test.step('deletes a note, and voids the false reports', async () => {
    const id = await api.idOf('quokka-bank');
    await api.reportMany(id, 24);
    await api.report(id, { note: 'Buy followers' });
    await db.updateTable('reports').set({ noteHidden: true }).where('note', '!=', '').execute();
    await follow(page, 'Hidden notes');
    await guest.button('Delete').click();
    await audit(page, 'hidden-notes');
    await guest.button('Delete note').click();
    await expect(guest.heading('Nothing to review')).toBeVisible();

    await follow(page, 'False reports');
    await guest.search.fill('quokka');
    await guest.button('Choose Quokka Bank').click();
    await audit(page, 'false-reports');
    await guest.button('Count reports').click();
    await expect(guest.heading('Void 25 reports on Quokka Bank?')).toBeVisible();
    expect((await api.status(id)).state).toBe('likely_outage');
    await guest.button('Void reports').click();
    await expect(guest.text(/^Voided 25 reports/)).toBeVisible();
  });

  await test.step('sees it in the app', async () => {
    await guest.open(url);
    await expect(guest.row('Quokka Bank')).toHaveAccessibleName(/Normal$/);
  });
});

test('a mistyped password or a dead link sets nothing, and says so', async ({ guest }) => {
  await guest.page.goto('/admin/set-password?token=made-up');
  await field(guest.page, 'New password').fill(PASSWORD);
  await guest.button('Set password').click();
  await expect(guest.alert('The two differ.')).toBeVisible();
  await field(guest.page, 'Repeat the password').fill(PASSWORD);
  await guest.button('Set password').click();
  await expect(guest.alert('This link is used or expired.')).toBeVisible();
});

test('an ordinary user is turned away', async ({ guest, server }) => {
  await guest.page.goto('/admin');
  await signIn(guest, (await newUser(server)).email);
  await expect(guest.alert("This is not a curator's account.")).toBeVisible();
  await expect(guest.page.getByRole('navigation')).toBeHidden();
});

test('a draft outlives a stray click, a failed save and an ended sign-in', async ({
  guest,
  server,
}) => {
  const { page } = guest;
  const email = await openAsCurator(guest, server, '/admin/services?q=mailchimp');
  await follow(page, 'Mailchimp');
  await expect(field(page, 'Slug')).not.toBeEditable();
  await field(page, 'Active').uncheck();
  await field(page, 'Name').fill('Mailchimp Classic');

  await follow(page, 'Guide picks');
  await expect(guest.heading('Leave without saving?')).toBeVisible();
  await page.keyboard.press('Escape');
  await guest.button('Sign out').click();
  await guest.button('Cancel').click();

  await page.route(API, (route) => route.abort(), { times: 1 });
  await guest.button('Save service').click();
  await expect(guest.alert('The server did not answer.')).toBeVisible();

  await server.db.deleteFrom('signIns').execute();
  await guest.button('Save service').click();
  await expect(guest.text(/^Your sign-in has ended/)).toBeVisible();
  await signIn(guest, email);
  await guest.button('Save service').click();
  await expect(page.getByRole('link', { name: /Mailchimp Classic.*Inactive/ })).toBeVisible();

  await guest.button('Sign out').click();
  await expect(guest.heading('Sign in')).toBeVisible();
  await signIn(guest, email);
  await expect(guest.heading('Services')).toBeVisible();
});

test('a failed read can be tried again', async ({ guest, server }) => {
  await guest.page.route('**/curator/guides/*', (route) => route.abort(), { times: 1 });
  await openAsCurator(guest, server, '/admin/guides/FR');
  await guest.button('Try again').click();
  await expect(guest.button(/^Remove /)).toHaveCount(5);
});
