import { buildTrackOverlays } from './trackOverlays';

const gaitColors = { walk: 'grey', tolt: 'blue' };
const buildChunk = (gait, lats) => ({
  id: gait,
  gait,
  coordinates: lats.map(lat => ({ lat, lng: 17 })),
});
const buildOverlays = (trackChunks, position = null) =>
  buildTrackOverlays({ trackChunks, position, gaitColors });

test('colours each chunk by its gait', () => {
  const { polylines, activePolyline } = buildOverlays([
    buildChunk('walk', [59, 60]),
    buildChunk('tolt', [60, 61]),
  ]);

  expect([...polylines, activePolyline].map(polyline => polyline.color)).toEqual(['grey', 'blue']);
});

test('reuses the polyline object of an unchanged chunk', () => {
  const closedChunk = buildChunk('walk', [59, 60]);
  const chunks = [closedChunk, buildChunk('tolt', [60, 61])];
  const [firstPolyline] = buildOverlays(chunks).polylines;

  const { polylines } = buildOverlays([...chunks, buildChunk('walk', [61, 62])]);

  expect(polylines[0]).toBe(firstPolyline);
});

test('keeps the list of polylines while only the last chunk changes', () => {
  const closedChunk = buildChunk('walk', [59, 60]);
  const previous = buildOverlays([closedChunk, buildChunk('tolt', [60, 61])]);

  const { polylines } = buildOverlays([closedChunk, buildChunk('tolt', [60, 61, 62])]);

  expect(polylines).toBe(previous.polylines);
});

test('frames all closed chunks with two corners', () => {
  const { fitCoordinates } = buildOverlays([
    buildChunk('walk', [58, 60]),
    buildChunk('tolt', [60, 63]),
    buildChunk('walk', [63, 61]),
  ]);

  expect(fitCoordinates.map(({ lat }) => lat)).toEqual([58, 63, 61, 63]);
});

test('frames the corners of the last chunk and the position', () => {
  const { fitCoordinates } = buildOverlays([buildChunk('walk', [60, 61, 59, 60])], {
    lat: 62,
    lng: 17,
  });

  expect(fitCoordinates.map(({ lat }) => lat)).toEqual([59, 61, 62]);
});

test('marks only the position before there is a track', () => {
  const { markers } = buildOverlays([], { lat: 62, lng: 17 });

  expect(markers.map(marker => marker.kind)).toEqual(['position']);
});
