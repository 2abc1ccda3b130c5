import { createRideSimulator } from '../../dev/simulation/rideSimulator';

const FIX_INTERVAL_S = 5;

export const buildTextFile = (name, text) => ({
  name,
  mimeType: 'application/gpx+xml',
  buffer: Buffer.from(text),
});

/** A Playwright file with a simulated ride that begins with five minutes of walk. */
export function buildRideFile({ name, startedAt, durationS = 2100, untimedPointCount = 0 }) {
  const simulator = createRideSimulator({ seed: durationS });
  const fixes = Array.from({ length: durationS + 1 }, (_, second) =>
    simulator.getNextFix({
      speedMs: second < 300 ? 1.5 : 3.5,
      timestampMs: Date.parse(startedAt) + second * 1000,
    }),
  );
  const points = fixes
    .filter((_, second) => second % FIX_INTERVAL_S === 0)
    .map(({ lat, lng, timestampMs }, index) => {
      const time =
        index < untimedPointCount ? '' : `<time>${new Date(timestampMs).toISOString()}</time>`;
      return `<trkpt lat="${lat}" lon="${lng}">${time}</trkpt>`;
    });
  return buildTextFile(
    `${name}.gpx`,
    `<gpx version="1.1"><trk><name>${name}</name><trkseg>${points.join('')}</trkseg></trk></gpx>`,
  );
}

export const pickGpxFiles = (phone, files, labelKey = 'gpx.pickFiles') =>
  phone.chooseFiles(() => phone.pressButton(phone.t(labelKey)), files);

/** Imports a ride that the server never confirms, from an empty horse profile, and opens it. */
export async function openUnsentRide(phone) {
  const { t } = phone;
  await phone.stallRequests('/sessions');
  await phone.pressButton(t('gpx.importAction'));
  await pickGpxFiles(phone, [buildRideFile({ name: 'Hem', startedAt: '2024-06-02T06:00:00Z' })]);
  await phone.pressButton(t('gpx.importRides', { count: 1 }));
  await phone.pressButton(t('common.done'));
  await phone.getByText(t('sessions.titles.morning')).click();
}

/** Runs `share`, and resolves to the `{fileName, mimeType, buffer}` that the share sheet gets. */
export async function readSharedFile({ page }, share) {
  await share();
  const item = await page.waitForFunction(() =>
    window.preview.services.shareSheet.sharedItems.pop(),
  );
  const { uri, ...file } = await item.jsonValue();
  return { ...file, buffer: Buffer.from(await (await fetch(uri)).arrayBuffer()) };
}

export const scrollToText = (phone, text) =>
  phone.getByText(text).evaluate(element => element.scrollIntoView({ block: 'center' }));
