import { memo, useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import NativeMapView from 'react-native-maps';

import { darkColors } from '../../theme/colors';
import { darkMapStyle } from '../../theme/mapStyle';
import { calculateCameraBounds } from './cameraBounds';
import { MapCircle, MapMarker, MapPolyline, MapPolylines } from './MapOverlays';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function MapContent({
  accessibilityLabel,
  activePolyline,
  circles = [],
  fitCoordinates,
  isInteractive = false,
  markers = [],
  onPress,
  padding = {},
  polylines = [],
  style,
}) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const { south, west, north, east } = useMemo(
    () => calculateCameraBounds(fitCoordinates ?? []),
    [fitCoordinates],
  );
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;

  useEffect(() => {
    // Google Maps throws when asked to frame bounds in a viewport with no area.
    if (isReady && height > top + bottom) {
      const corners = [
        { latitude: south, longitude: west },
        { latitude: north, longitude: east },
      ];
      const edgePadding = { top, right, bottom, left };
      mapRef.current.fitToCoordinates(corners, { edgePadding, animated: false });
    }
  }, [isReady, height, south, west, north, east, top, right, bottom, left]);

  function handlePress({ nativeEvent: { coordinate } }) {
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View
      accessibilityLabel={accessibilityLabel}
      accessibilityRole="image"
      accessible
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      pointerEvents={isInteractive || onPress ? 'auto' : 'none'}
      style={[styles.container, style]}
    >
      <NativeMapView
        customMapStyle={darkMapStyle}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onPress={handlePress}
        pitchEnabled={false}
        poiClickEnabled={false}
        ref={mapRef}
        rotateEnabled={false}
        scrollEnabled={isInteractive}
        style={StyleSheet.absoluteFill}
        toolbarEnabled={false}
        userInterfaceStyle="dark"
        zoomEnabled={isInteractive}
      >
        {circles.map(circle => (
          <MapCircle circle={circle} key={circle.id} />
        ))}
        <MapPolylines polylines={polylines} />
        {activePolyline ? <MapPolyline key={activePolyline.id} polyline={activePolyline} /> : null}
        {markers.map(marker => (
          <MapMarker key={marker.id} marker={marker} />
        ))}
      </NativeMapView>
    </View>
  );
}

const ForegroundMapContent = memo(
  MapContent,
  (_previousProps, { appState }) => appState === 'background',
);

/** Skips updates while the phone is locked, and draws the latest props when the app returns. */
export function MapView(props) {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return <ForegroundMapContent {...props} appState={appState} />;
}

const styles = StyleSheet.create({
  container: { backgroundColor: darkColors.mapBackground, overflow: 'hidden' },
});
