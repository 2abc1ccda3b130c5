import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';

const MAX_SPACED_RUN_COUNT = 24;

/** A ride's gaits in order, from `gaitRuns` of `{gait, endS}`. Show the gaits' names near it. */
export function GaitBar({ gaitRuns, height = 8 }) {
  const { colors } = useTheme();
  const isSpaced = gaitRuns.length <= MAX_SPACED_RUN_COUNT;
  return (
    <View aria-hidden style={[styles.bar, isSpaced && styles.spacedBar, { height }]}>
      {gaitRuns.map(({ gait, endS }, index) => {
        const durationS = endS - (gaitRuns[index - 1]?.endS ?? 0);
        return (
          <View
            key={index}
            style={[
              isSpaced && styles.spacedRun,
              { flexGrow: durationS, backgroundColor: colors.gait[gait] },
            ]}
          />
        );
      })}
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
  bar: { flexDirection: 'row', borderRadius: 3, overflow: 'hidden' },
  spacedBar: { gap: 2 },
  spacedRun: { borderRadius: 3 },
});
