/** Runs a walk through some screens four times: under axe in both themes, and 320 wide at two text sizes. */

import type { Locator, Page } from '@playwright/test';
import { doubleTextSize, expectNoAxeViolation, expectSoundLayout } from './audit';
import type { TestServer } from './backend';
import { expect, testWithFailures as test } from './fixtures';
import type { Member } from './Member';

export interface Tour {
  user: Member;
  server: TestServer;
  /** Audits the screen in front once `sign` shows, which by default is its heading. */
  look: (screen: string, sign?: Locator) => Promise<void>;
}

function lookWith(
  user: Member,
  check: (page: Page, screen: string) => Promise<void>,
): Tour['look'] {
  return async (screen, sign = user.heading(screen)) => {
    await expect(sign).toBeVisible();
    await check(user.page, screen);
  };
}

/** `walk` must end offline, where the Retry button shows that the text size took effect. */
export function auditTour(name: string, walk: (tour: Tour) => Promise<void>) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`axe finds nothing on the ${name} screens in the ${colorScheme} theme`, async ({
      user,
      page,
      server,
    }) => {
      test.slow();
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      await walk({ user, server, look: lookWith(user, expectNoAxeViolation) });
    });
  }

  for (const percent of [100, 200]) {
    test(`the ${name} screens clip nothing and keep 44-point targets at 320 wide with ${percent}% text`, async ({
      user,
      page,
      server,
    }) => {
      test.slow();
      await page.setViewportSize({ width: 320, height: 568 });
      if (percent === 200) await doubleTextSize(page);
      await walk({ user, server, look: lookWith(user, expectSoundLayout) });
      await expect(user.button('Retry').getByText('Retry')).toHaveCSS(
        'font-size',
        `${(14 * percent) / 100}px`,
      );
    });
  }
}
