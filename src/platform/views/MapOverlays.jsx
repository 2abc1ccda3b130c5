import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';

import { darkColors } from '../../theme/colors';

// Appended to a #RRGGBB colour, this gives 20 % opacity.
const FILL_ALPHA_HEX = '33';
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const convertToLatLng = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function TrackLine({ polyline }) {
  return (
    <Polyline
      coordinates={polyline.coordinates.map(convertToLatLng)}
      lineCap="round"
      lineJoin="round"
      strokeColor={polyline.color}
      strokeWidth={5}
    />
  );
}

/** Memoized, so that a new fix sends only the changed part of a long track to the native map. */
export const MapPolyline = memo(TrackLine);

function TrackLines({ polylines }) {
  return polylines.map(polyline => <MapPolyline key={polyline.id} polyline={polyline} />);
}

export const MapPolylines = memo(TrackLines);

export function MapCircle({ circle }) {
  return (
    <Circle
      center={convertToLatLng(circle.center)}
      fillColor={circle.color + FILL_ALPHA_HEX}
      radius={circle.radiusM}
      strokeColor={circle.color}
      strokeWidth={2}
    />
  );
}

export function MapMarker({ marker }) {
  const coordinate = convertToLatLng(marker.coordinate);
  if (marker.kind === 'pin') {
    return <Marker coordinate={coordinate} pinColor={darkColors.accent} />;
  }
  return (
    <Marker anchor={CENTER_ANCHOR} coordinate={coordinate}>
      <View style={[styles.dot, styles[marker.kind]]} />
    </Marker>
  );
}

const styles = StyleSheet.create({
  dot: { width: 18, height: 18, borderRadius: 9, borderWidth: 3, borderColor: darkColors.onFill },
  start: { backgroundColor: darkColors.success },
  end: { backgroundColor: darkColors.background },
  position: { backgroundColor: darkColors.accent },
});
