import { parseFixLog } from './replayFixLog';

const HEADER = 'segment_index,elapsed_ms,lat,lng,speed_mps,accuracy_m';

test('starts a segment where segment_index changes', () => {
  expect(parseFixLog(`${HEADER}\r\n0,0,60,15,-1,5\r\n1,9000,60.1,15,2.5,4\r\n`)).toEqual([
    [{ timestampMs: 0, lat: 60, lng: 15, speedMs: -1, accuracyM: 5 }],
    [{ timestampMs: 9000, lat: 60.1, lng: 15, speedMs: 2.5, accuracyM: 4 }],
  ]);
});

test('names the line that lacks a number', () => {
  expect(() => parseFixLog(`${HEADER}\n0,0,,15,-1,5`)).toThrow('line 2 must hold 6 numbers');
});

test('refuses another header', () => {
  expect(() => parseFixLog('lat,lng\n60,15')).toThrow('must have the header');
});
