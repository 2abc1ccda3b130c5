import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { MapView } from './MapView';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'Map', Polyline: 'Polyline' }));

function buildMap(pointCount) {
  const coordinates = Array(pointCount).fill({ lat: 59.8, lng: 17.6 });
  return <MapView polylines={[{ id: 'track', color: '#5B84FF', coordinates }]} />;
}

function setAppState(appState) {
  AppState.currentState = appState;
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  act(() => handleChange(appState));
}

function getDrawnPointCount() {
  return screen.root.findByType('Polyline').props.coordinates.length;
}

test('does not redraw in the background', () => {
  render(buildMap(2));
  setAppState('background');

  screen.rerender(buildMap(3));

  expect(getDrawnPointCount()).toBe(2);
});

test('draws the latest track on returning to the foreground', () => {
  render(buildMap(2));
  setAppState('background');
  screen.rerender(buildMap(3));

  setAppState('active');

  expect(getDrawnPointCount()).toBe(3);
});
