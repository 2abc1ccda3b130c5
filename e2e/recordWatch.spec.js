import { PREVIEW_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { launchWithHorse } from './support/record';

/** Opens the preview page that has the stand-in watch beside the phone, on the Record tab. */
async function openPhoneWithWatch(phone) {
  const { page } = phone;
  await launchWithHorse(phone);
  await page.goto(new URL('index.html', PREVIEW_URL).href);
  const phoneFrame = page.frame({ url: PREVIEW_URL });
  await phoneFrame.getByRole('tab', { name: 'Rid' }).click();
  await phoneFrame.evaluate(() =>
    Object.assign(window.preview.simulation.settings, { clockRate: 0 }),
  );
  const watch = page.getByRole('group', { name: 'Watch' });
  return {
    phoneFrame,
    watch,
    pressWatchButton: name => watch.getByRole('button', { name, exact: true }).click(),
    advanceRide: leg =>
      phoneFrame.evaluate(value => window.preview.simulation.advanceRide(value), leg),
  };
}

test('a ride driven from the watch ends in Save ride', async ({ phone }) => {
  const { phoneFrame, pressWatchButton, advanceRide } = await openPhoneWithWatch(phone);

  for (const name of ['Start', 'Pause', 'Resume', 'Pause']) {
    await pressWatchButton(name);
    await advanceRide({ durationS: 60, speedMs: 3.5 });
  }
  await pressWatchButton('End');

  await expect(phoneFrame.getByRole('heading', { name: 'Spara ritt' })).toBeVisible();
  await expect(phoneFrame.getByRole('group', { name: 'Tid 2:00' })).toBeVisible();
});

test('the watch starts a waiting ride and shows its time, distance and tempo', async ({
  phone,
}) => {
  const { phoneFrame, watch, pressWatchButton, advanceRide } = await openPhoneWithWatch(phone);
  await phoneFrame.getByRole('button', { name: 'Starta från klockan' }).click();
  await advanceRide({ durationS: 30, speedMs: 0 });

  await pressWatchButton('Start');
  await advanceRide({ durationS: 80, speedMs: 3.2 });

  // `durationS` is sent in whole seconds, so the watch can lag by less than 1 s.
  await expect(watch).toContainText(/1:(19|20)\s*0\.2\d km\s*Tölt Mellantempo/);
});
