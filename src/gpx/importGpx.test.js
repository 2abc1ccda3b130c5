import { importGpx, importGpxFile } from './importGpx';

const OPTIONS = { userId: 'user-1', nowMs: Date.parse('2027-01-14T12:00:00Z') };

/** 0.001° of latitude is 111 m. */
function buildPoint(lat, time, children = '') {
  return `<trkpt lat="${lat}" lon="15"><time>2027-01-10T${time}</time>${children}</trkpt>`;
}

const buildTrack = points => `<trk><trkseg>${points.join('')}</trkseg></trk>`;
const buildDocument = (...children) => `<?xml version="1.0"?><gpx>${children.join('')}</gpx>`;
const importPoints = points => importGpx(buildDocument(buildTrack(points)), OPTIONS);

const POINTS = [buildPoint(60, '09:00:00Z'), buildPoint(60.002, '09:01:00Z')];
const LATER_POINTS = [buildPoint(60.1, '10:00:00Z'), buildPoint(60.101, '10:01:00Z')];
const DOCUMENT = buildDocument(buildTrack(POINTS));
const EXPECTED_RESULT = {
  startedAt: '2027-01-10T09:00:00.000Z',
  durationS: 60,
  distanceM: 222,
  sections: [{ gait: 'tolt' }],
};

test.each([
  ['sparse points', DOCUMENT],
  ['a byte order mark', `\uFEFF${DOCUMENT}`],
  ['prefixed elements', DOCUMENT.replace(/<(\/?)(\w)/g, '<$1g:$2')],
  [
    'an undeclared extension prefix',
    DOCUMENT.replace('</time>', '</time><extensions><ns3:hr>90</ns3:hr></extensions>'),
  ],
  ['an empty segment and an empty track', DOCUMENT.replace('<trk>', '<trk/><trk><trkseg/>')],
  ['a time zone offset', DOCUMENT.replace('09:00:00Z', '11:00:00+02:00')],
  ['an offset without a colon', DOCUMENT.replace('09:00:00Z', '05:30:00-0330')],
  ['fractional seconds', DOCUMENT.replace('09:01:00Z', '09:01:00.2073437Z')],
  ['times without a zone', DOCUMENT.replaceAll('Z<', '<')],
  ['a speed of 0 on every point', DOCUMENT.replaceAll('</time>', '</time><speed>0</speed>')],
  ['points in reverse order', buildDocument(buildTrack([POINTS[1], POINTS[0]]))],
  ['the same track twice', buildDocument(buildTrack(POINTS), buildTrack(POINTS))],
  [
    'a point without a latitude',
    buildDocument(buildTrack([buildPoint('', '08:00:00Z'), ...POINTS])),
  ],
])('reads a file with %s', (_description, text) => {
  expect(importGpx(text, OPTIONS).result).toMatchObject(EXPECTED_RESULT);
});

test('treats the time between two tracks as a pause', () => {
  const { result } = importGpx(
    buildDocument(buildTrack(LATER_POINTS), buildTrack(POINTS)),
    OPTIONS,
  );

  expect(result).toMatchObject({ durationS: 120, distanceM: 334 });
});

test('counts the points that are left out for lack of a time', () => {
  expect(importPoints(['<trkpt lat="61" lon="15"/>', ...POINTS])).toMatchObject({
    untimedPointCount: 1,
    result: EXPECTED_RESULT,
  });
});

test("decodes the track's name", () => {
  const text = DOCUMENT.replace('<trk>', '<trk><name>T&#246;lt &amp; trav</name>');

  expect(importGpx(text, OPTIONS).name).toBe('Tölt & trav');
});

test('gives two exports of one ride the same id', () => {
  const resampled = [buildPoint(60.00001, '10:00:00.400+01:00'), buildPoint(60.001, '09:00:30Z')];

  expect(importPoints(resampled).result.id).toBe(importPoints(POINTS).result.id);
});

test('gives two rides different ids', () => {
  expect(importPoints(LATER_POINTS).result.id).not.toBe(importPoints(POINTS).result.id);
});

test('gives two users different ids for one file', () => {
  expect(importGpx(DOCUMENT, { ...OPTIONS, userId: 'user-2' }).result.id).not.toBe(
    importGpx(DOCUMENT, OPTIONS).result.id,
  );
});

test.each([
  ['an empty file', 'notGpx', ''],
  ['another XML format', 'notGpx', '<kml></kml>'],
  ['a truncated file', 'notGpx', DOCUMENT.slice(0, -21)],
  ['waypoints alone', 'noTrack', buildDocument('<wpt lat="60" lon="15"/>')],
  ['a route', 'noTimes', buildDocument('<rte><rtept lat="60" lon="15"/></rte>')],
  ['a track without times', 'noTimes', DOCUMENT.replace(/<time>.*?<\/time>/g, '')],
  ['one time on every point', 'noTimes', DOCUMENT.replace('09:01', '09:00')],
  ['times counted from 1970', 'noTimes', DOCUMENT.replaceAll('2027', '1970')],
  ['a ride next year', 'futureDate', DOCUMENT.replaceAll('2027', '2028')],
  ['a track of two days', 'tooLong', DOCUMENT.replace('10T09:01', '12T09:01')],
  [
    'a drive at 90 km/h',
    'tooFast',
    buildDocument(
      buildTrack([0, 1, 2, 3].map(minute => buildPoint(60 + minute * 0.0135, `09:0${minute}:00Z`))),
    ),
  ],
])('refuses %s with the code %s', (_description, code, text) => {
  expect(() => importGpx(text, OPTIONS)).toThrow(expect.objectContaining({ code }));
});

test('refuses a file above 30 MB before reading it', async () => {
  await expect(importGpxFile({ sizeBytes: 32_000_000 }, OPTIONS)).rejects.toMatchObject({
    code: 'tooLarge',
  });
});

test('refuses a file that cannot be read', async () => {
  const file = { sizeBytes: 100, readText: () => Promise.reject(new Error('invalid UTF-8')) };

  await expect(importGpxFile(file, OPTIONS)).rejects.toMatchObject({ code: 'unreadable' });
});
