import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContourBackground } from '../../src/components/ContourBackground';
import { fitProjection } from '../../src/components/fitProjection';
import { offsetCoordinate } from '../../src/geometry/coordinates';
import { darkColors } from '../../src/theme/colors';

const SWEDEN = [
  { lat: 55.3, lng: 11 },
  { lat: 69, lng: 24 },
];
const DEFAULT_PADDING = { top: 32, right: 32, bottom: 32, left: 32 };
const SVG_STYLE = { position: 'absolute' };
const BACKGROUND = <ContourBackground />;

function Marker({ kind, x, y }) {
  const fill = { start: darkColors.mapBackground, pin: darkColors.accent }[kind] ?? 'white';
  return (
    <>
      {kind === 'position' ? (
        <circle cx={x} cy={y} r={18} fill={darkColors.gait.tolt} opacity={0.3} />
      ) : null}
      <circle
        cx={x}
        cy={y}
        r={kind === 'pin' ? 8 : 5}
        fill={fill}
        stroke="white"
        strokeWidth={2.5}
        data-marker={kind}
      />
    </>
  );
}

const Polyline = memo(function PolylineView({ line, originLat, originLng }) {
  const points = line.coordinates.map(({ lat, lng }) => `${lng - originLng},${lat - originLat}`);
  return (
    <polyline points={points.join(' ')} stroke={line.color} vectorEffect="non-scaling-stroke" />
  );
});

const Polylines = memo(function PolylinesView({ lines = [], ...originProps }) {
  return lines.map(line => <Polyline key={line.id} line={line} {...originProps} />);
});

/** As on the phone, only a changed line is redrawn: lines are in degrees, under one transform. */
function PolylineLayer({ polylines, activePolyline, nearbyCoordinate, project }) {
  // SVG has single precision, so the degrees are counted from a nearby origin.
  const [lat, lng] = [nearbyCoordinate.lat, nearbyCoordinate.lng].map(Math.round);
  const [origin, unit] = [project({ lat, lng }), project({ lat: lat + 1, lng: lng + 1 })];
  const matrix = [unit.x - origin.x, 0, 0, unit.y - origin.y, origin.x, origin.y];
  return (
    <g transform={`matrix(${matrix})`} fill="none" strokeWidth={4.5}>
      <Polylines lines={polylines} originLat={lat} originLng={lng} />
      {activePolyline ? <Polyline line={activePolyline} originLat={lat} originLng={lng} /> : null}
    </g>
  );
}

function MapDrawing({
  size,
  polylines,
  activePolyline,
  circles = [],
  markers = [],
  fitCoordinates = [],
  padding,
  onPress,
}) {
  const coordinates = fitCoordinates.length > 0 ? fitCoordinates : SWEDEN;
  const project = fitProjection({
    ...size,
    coordinates,
    padding: { ...DEFAULT_PADDING, ...padding },
  });

  function handleClick({ clientX, clientY, currentTarget }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    const [origin, unit] = [project({ lat: 0, lng: 0 }), project({ lat: 1, lng: 1 })];
    onPress?.({
      lat: (clientY - top - origin.y) / (unit.y - origin.y),
      lng: (clientX - left - origin.x) / (unit.x - origin.x),
    });
  }

  return (
    <svg
      {...size}
      style={SVG_STYLE}
      strokeLinecap="round"
      strokeLinejoin="round"
      onClick={handleClick}
    >
      {circles.map(({ id, center, radiusM, color }) => {
        const { x, y } = project(center);
        const radius = y - project(offsetCoordinate(center, { northM: radiusM })).y;
        return (
          <circle
            key={id}
            cx={x}
            cy={y}
            r={radius}
            fill={color}
            fillOpacity={0.2}
            stroke={color}
            strokeWidth={2}
            data-circle={id}
          />
        );
      })}
      <PolylineLayer
        polylines={polylines}
        activePolyline={activePolyline}
        nearbyCoordinate={coordinates[0]}
        project={project}
      />
      {markers.map(({ id, kind, coordinate }) => (
        <Marker key={id} kind={kind} {...project(coordinate)} />
      ))}
    </svg>
  );
}

/** Draws a map's overlays on contour lines, as the preview has no map tiles. */
export function MapView({ accessibilityLabel, style, ...props }) {
  const [size, setSize] = useState(null);
  return (
    <View
      role="img"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={[styles.map, style]}
    >
      {BACKGROUND}
      {size ? <MapDrawing size={size} {...props} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ map: { overflow: 'hidden' } });
