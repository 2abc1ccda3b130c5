import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme';

const MAX_SPACED_RUN_COUNT = 24;

const getStartS = (gaitRuns, index) => gaitRuns[index - 1]?.endS ?? 0;

function SpacedRuns({ gaitRuns }) {
  const { colors } = useTheme();
  return gaitRuns.map(({ gait, endS }, index) => (
    <View
      key={index}
      style={[
        styles.spacedRun,
        { flexGrow: endS - getStartS(gaitRuns, index), backgroundColor: colors.gait[gait] },
      ]}
    />
  ));
}

const hasSameRuns = (previous, { gaitRuns }) =>
  gaitRuns.length === previous.gaitRuns.length &&
  gaitRuns.every((run, index) => run === previous.gaitRuns[index]);

const GaitPaths = memo(function GaitPathsView({ gaitRuns }) {
  const { colors } = useTheme();
  const pathDataByGait = {};
  gaitRuns.forEach(({ gait, endS }, index) => {
    const startS = getStartS(gaitRuns, index);
    pathDataByGait[gait] = `${pathDataByGait[gait] ?? ''}M${startS} 0H${endS}V1H${startS}Z`;
  });
  return Object.entries(pathDataByGait).map(([gait, pathData]) => (
    <Path key={gait} d={pathData} fill={colors.gait[gait]} />
  ));
}, hasSameRuns);

/** A long ride has hundreds of runs. They share one path per gait, except the last, which can grow. */
function DenseRuns({ gaitRuns }) {
  const { colors } = useTheme();
  const { gait, endS } = gaitRuns.at(-1);
  const startS = gaitRuns.at(-2).endS;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${endS} 1`} preserveAspectRatio="none">
      <GaitPaths gaitRuns={gaitRuns.slice(0, -1)} />
      <Rect x={startS} width={endS - startS} height={1} fill={colors.gait[gait]} />
    </Svg>
  );
}

/** A ride's gaits in order, from `gaitRuns` of `{gait, endS}`. Show the gaits' names near it. */
export function GaitBar({ gaitRuns, height = 8 }) {
  const Runs = gaitRuns.length <= MAX_SPACED_RUN_COUNT ? SpacedRuns : DenseRuns;
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      <Runs gaitRuns={gaitRuns} />
    </View>
  );
}

export function GaitDot({ gait, size = 8 }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: colors.gait[gait],
      }}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, borderRadius: 3, overflow: 'hidden' },
  spacedRun: { borderRadius: 3 },
});
