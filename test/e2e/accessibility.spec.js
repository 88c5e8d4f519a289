import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures.js';
import { SEGMENTS_BY_AREA, SIMULATED_ERROR, startTour } from './support/tour/index.js';

const BLOCKING_IMPACTS = ['serious', 'critical'];
const TOP_BAR_COLORS = { dark: 'rgb(12, 29, 56)', light: 'rgb(16, 44, 84)' };

async function setColorScheme(phone, colorScheme) {
  await phone.emulateMedia({ colorScheme });
  await phone.waitForFunction(
    (color) => [...document.querySelectorAll('div')].some((view) => getComputedStyle(view).backgroundColor === color),
    TOP_BAR_COLORS[colorScheme],
  );
}

async function findViolations(phone) {
  // The app has no iframes, and legacy mode saves opening a blank page for each run.
  const axe = new AxeBuilder({ page: phone }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
}

async function expectNoViolations(screenName, phone) {
  for (const colorScheme of ['dark', 'light']) {
    await setColorScheme(phone, colorScheme);
    // Polled, because a dialog or toast has low contrast while it fades in.
    await expect.poll(() => findViolations(phone), { message: `${screenName}, ${colorScheme}` }).toEqual([]);
  }
}

for (const [area, segments] of Object.entries(SEGMENTS_BY_AREA)) {
  test(`accessibility: the app's screens for ${area} have no serious axe violation`, async ({
    openPhone,
    baseURL,
    watchdog,
  }) => {
    test.slow();
    watchdog.expectFailedRequest(/\/(tasks|technicians)$/);
    watchdog.expectError(new RegExp(SIMULATED_ERROR));
    const tour = await startTour({ openPhone, previewUrl: baseURL, onCheckpoint: expectNoViolations });

    for (const visitSegment of segments) await visitSegment(tour);
  });
}
