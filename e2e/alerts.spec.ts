/** The Alerts button, and Notification Preferences. */

import { expect, testWithFailures as test } from './support/fixtures';

test('Alerts shows for an eligible service, and for no other service or website', async ({
  user,
  account,
  page,
}) => {
  await user.openAs(account);
  for (const [path, buttons] of [
    ['/service/netflix', 1],
    ['/service/airalo', 0],
    ['/website/netflix.com', 0],
  ] as const) {
    await page.goto(path);
    await expect(user.button('Save')).toBeVisible();
    await expect(user.button('Alerts'), path).toHaveCount(buttons);
  }

  await user.button('Save').click();
  await expect(user.button('Saved')).toBeVisible();
  await account.save('netflix', 'airalo');
  await page.goto('/notifications');
  await expect(page.getByRole('switch')).toHaveText(['Outage alerts', /Netflix$/, 'Quiet hours']);
});

test('Alerts leads through sign-in and Save, and switches nothing on', async ({
  user,
  page,
  account,
}) => {
  await user.openService('netflix');
  await user.button('Alerts').click();
  await user.button('Sign in').click();
  await user.submitCredentials(account.email);
  await expect(user.toggle('Netflix')).toBeVisible();
  await user.button('Back').click();
  await expect(user.button('Saved')).toBeVisible();

  await page.goto('/service/steam');
  await user.button('Alerts').click();
  await user.button('Save and continue').click();
  await expect(user.toggle('Steam')).toBeVisible();
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(0);

  await user.flip('Netflix');
  await user.toggle('Steam').click();
  await expect(user.alert('no room for another alert')).toBeVisible();
  await user.button('Back').click();
  await expect(user.toggle('Steam')).not.toBeChecked();
});

test('the push token is sent only while the permission is granted', async ({
  user,
  page,
  account,
}) => {
  const sent: unknown[] = [];
  page.on('request', (request) => {
    const change = request.method() === 'PATCH' ? request.postDataJSON() : {};
    if ('pushToken' in change) sent.push(change.pushToken);
  });
  await user.openAs(account, '/notifications');
  await user.allowAlerts();
  expect(sent).toEqual([null, 'local']);
  await user.button('Send a test notification').click();
  await expect(user.alert('Test notification')).toBeVisible();

  await user.button('Back').click();
  await user.goToTab('Settings');
  await user.button('Sign out').click();
  await user.signIn(account.email);
  await expect.poll(() => sent).toEqual([null, 'local', 'local']);

  await page.evaluate(() => (localStorage['sandbox:permission'] = 'deny'));
  await user.returnToForeground();
  await expect.poll(() => sent.at(-1)).toBeNull();
  await user.button('Notification Preferences').click();
  await expect(user.text('Blocked in system settings')).toBeVisible();
});

test('quiet hours refuse equal times, and 22:00 is still 22:00 after three reopenings', async ({
  user,
  page,
  account,
}) => {
  await user.openAs(account, '/notifications');
  await user.flip('Quiet hours');
  await user.field('From').fill('07:00');
  await expect(user.alert('Pick two different times')).toBeVisible();
  await user.field('Until').fill('06:30');
  await user.field('From').fill('22:00');
  const hours = { quietStart: '22:00', quietEnd: '06:30' };
  await expect.poll(() => account.profile()).toMatchObject(hours);

  for (let opening = 0; opening < 3; opening += 1) {
    await page.reload();
    await user.field('From').click();
    await expect(user.field('From')).toHaveValue('22:00');
    await user.field('From').blur();
  }
  expect(await account.profile()).toMatchObject(hours);

  await user.flip('Quiet hours', false);
  await expect.poll(() => account.profile()).toMatchObject({ quietStart: null, quietEnd: null });
});
