import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Chooses one of two to four `options`, each `{value, label}`. */
export function SegmentedPicker({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="control"
              color={isSelected ? 'onFill' : 'secondaryText'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.mutedSurface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.accent },
}));
