import { buildLivePosition, buildLiveShare } from '../../test/factories/live';
import { getViewerStatus } from './viewerStatus';

test.each([
  ['riding', {}],
  ['waiting', { position: null }],
  ['paused', { position: buildLivePosition({ isPaused: true }) }],
  ['stationary', { position: buildLivePosition({ isPaused: true, isStationary: true }) }],
  ['gpsLost', { position: buildLivePosition({ ageMs: 29_000 }) }],
  ['signalLost', { position: buildLivePosition({ ageMs: 29_000 }), silenceMs: 29_000 }],
])('recognizes the status %s', (expected, fields) => {
  const share = buildLiveShare(fields);

  expect(getViewerStatus({ share, elapsedMs: 1000, isConnected: true })).toBe(expected);
});

test('does not attribute silence to the rider when the server has not answered for 30 s', () => {
  const status = getViewerStatus({ share: buildLiveShare(), elapsedMs: 30_000, isConnected: true });

  expect(status).toBe('disconnected');
});
