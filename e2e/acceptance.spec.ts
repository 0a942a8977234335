/** The specification's acceptance checks that need no account. */

import { BASELINE_DAYS, DAY } from '@outage/contract/rules';
import { clockAtStartOfBar, expect, test, testWithFailures } from './support/fixtures';

test('1: choosing Deutschland saves DE, and the guide lists up to 5 services in distinct categories', async ({
  guest,
  page,
}) => {
  await page.goto('/');
  await guest.search.fill('Deutschland');
  await guest.button('Germany / Deutschland').click();

  await expect(guest.heading('Country guide')).toBeVisible();
  const cards = page.getByRole('group');
  await expect(cards).toHaveCount(5);
  const categories = await cards
    .getByText(/^(Social|Gaming|Streaming|Messaging|Banking|Cloud|Internet)$/)
    .allTextContents();
  expect(new Set(categories).size).toBe(5);
  expect(await page.evaluate(() => JSON.parse(localStorage.preferences).state.country)).toBe('DE');

  await guest.button('Skip').click();
  await expect(guest.heading('Picks for Germany')).toBeVisible();
  await page.reload();
  await expect(guest.heading('Picks for Germany')).toBeVisible();
});

testWithFailures(
  '5: a report raises a toast and the current bar, and a second one is throttled',
  async ({ guest, page }) => {
    await guest.openHome();
    await guest.row('WhatsApp').click();
    await guest.expectCurrentBar(0);

    await guest.report('Login');
    await expect(guest.alert('Report sent')).toBeVisible();
    await expect(guest.sheet).toBeHidden();
    await guest.expectCurrentBar(1);
    await expect(guest.text(/^You reported at \d\d:\d\d$/)).toBeVisible();

    await page.reload();
    await guest.report('Login');
    await expect(guest.text('You already reported this recently')).toBeVisible();
    await guest.button('Cancel').click();
    await guest.expectCurrentBar(1);
  },
);

test('6: 25 reports in 15 minutes against a baseline of 2 show Likely outage', async ({
  guest,
  ownServer,
}) => {
  const clock = clockAtStartOfBar();
  clock.advance(-BASELINE_DAYS * DAY);
  const { api, url } = await ownServer({ clock });
  const id = await api.idOf('whatsapp');
  for (let day = 0; day < BASELINE_DAYS; day += 1) {
    await api.reportMany(id, 2);
    clock.advance(DAY);
  }
  await api.reportMany(id, 25, { problemType: 'connection' });

  await guest.open(url);
  await expect(guest.row('WhatsApp')).toHaveAccessibleName(/Likely outage$/);
  await guest.row('WhatsApp').click();
  await expect(
    guest.text(
      '25 reports from Germany in the last 15 minutes, usually about 2. Mostly connection.',
    ),
  ).toBeVisible();
  await expect(guest.text('Likely outage')).toBeVisible();
});

test('7: a website has no Alerts button', async ({ guest }) => {
  await guest.open('/explore');
  await guest.choose('Websites');
  await guest.search.fill('netflix.com');
  await guest.row('netflix.com').click();

  await expect(guest.heading('netflix.com')).toBeVisible();
  await expect(guest.chart).toBeVisible();
  await expect(guest.button(/alert/i)).toHaveCount(0);
});

testWithFailures(
  '11: airplane mode shows the cached Home under a banner, and blocks a report',
  async ({ guest, context }) => {
    await guest.openHome();
    await context.setOffline(true);
    await expect(guest.alert(/Last updated \d\d:\d\d/)).toContainText(
      'Your device has no network.',
    );

    await guest.row('Netflix').click();
    await expect(guest.heading('Netflix')).toBeVisible();
    await expect(guest.alert('Last updated')).toBeVisible();
    await guest.report('Connection');
    await expect(guest.alert('Nothing was sent')).toContainText("You're offline");
  },
);
