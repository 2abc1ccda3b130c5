import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { splitIntoGaitLines } from '../../recording/gaitRuns';
import { decodeRoutePreview } from '../../recording/trackCodec';
import { createThemedStyles, useTheme } from '../../theme';
import { ContourBackground } from '../ContourBackground';
import { fitProjection } from '../fitProjection';
import { buildGaitPaths, formatPathData } from './buildGaitPaths';

const RouteLines = memo(function RouteLinesView({
  pointLists,
  gaitRuns,
  width,
  height,
  isThumbnail,
}) {
  const { colors, spacing } = useTheme();
  const inset = isThumbnail ? spacing.sm : spacing.xl;
  const coordinates = pointLists.flat();
  const project = fitProjection({
    coordinates,
    width,
    height,
    padding: { top: inset, right: inset, bottom: inset, left: inset },
  });
  const paths = buildGaitPaths(splitIntoGaitLines(pointLists, gaitRuns), points =>
    formatPathData(points.map(project)),
  );
  const [start, end] = [coordinates[0], coordinates.at(-1)].map(project);
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <G
        fill="none"
        strokeWidth={isThumbnail ? 2.5 : 4}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {paths.map(({ gait, pathData }) => (
          <Path key={gait} d={pathData} stroke={colors.gait[gait]} />
        ))}
      </G>
      {isThumbnail ? null : (
        <G stroke={colors.onFill} strokeWidth={2.5}>
          <Circle cx={start.x} cy={start.y} r={5} fill={colors.mapBackground} />
          <Circle cx={end.x} cy={end.y} r={5} fill={colors.onFill} />
        </G>
      )}
    </Svg>
  );
});

/** Decoded `pointLists` in the colours of `gaitRuns`. Give it a size with `style`. */
export function RouteDrawing({ pointLists, gaitRuns, isThumbnail = false, style }) {
  const styles = useStyles();
  const [layout, setLayout] = useState(null);
  return (
    <View
      aria-hidden
      onLayout={event => setLayout(event.nativeEvent.layout)}
      style={[styles.ground, style]}
    >
      {isThumbnail ? null : <ContourBackground />}
      {layout && pointLists.length > 0 ? (
        <RouteLines
          pointLists={pointLists}
          gaitRuns={gaitRuns}
          width={layout.width}
          height={layout.height}
          isThumbnail={isThumbnail}
        />
      ) : null}
    </View>
  );
}

/** A ride has no route without fixes, or when all of it is hidden from the viewer. */
export const hasRoutePreview = session => session.routePreview?.length > 0;

/** The simplified route of a session summary. Other props go to `RouteDrawing`. */
export function RoutePreview({ session: { routePreview, gaitRuns }, ...props }) {
  const pointLists = useMemo(() => decodeRoutePreview(routePreview), [routePreview]);
  return <RouteDrawing pointLists={pointLists} gaitRuns={gaitRuns} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  ground: { overflow: 'hidden', backgroundColor: colors.mapBackground },
}));
