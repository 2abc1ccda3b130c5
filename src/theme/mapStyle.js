import { darkColors } from './colors';

const FOREST_COLOR = '#15292E';
const ROAD_COLOR = '#34495A';
const WATER_COLOR = '#0A141C';

/** The dark style for Google Maps on Android. Apple Maps has its own. */
export const darkMapStyle = [
  { elementType: 'geometry', stylers: [{ color: darkColors.mapBackground }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: darkColors.secondaryText }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: darkColors.mapBackground }] },
  ...[
    ['landscape.man_made', darkColors.mapContour],
    ['poi.park', FOREST_COLOR],
    ['road', ROAD_COLOR],
    ['transit.line', ROAD_COLOR],
    ['water', WATER_COLOR],
  ].map(([featureType, color]) => ({ featureType, elementType: 'geometry', stylers: [{ color }] })),
];
