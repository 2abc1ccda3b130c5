import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '../theme';
import { ChoiceChip } from './ChoiceChip';

// Leaves the start of the next chip in view.
const SELECTED_CHIP_MARGIN = 40;

/** A row of chips that scrolls out to the screen's edges, or wraps when `isWrapping` is set. */
export function ChipRow({ isWrapping = false, children, ...props }) {
  const styles = useStyles();
  if (isWrapping) {
    return (
      <View style={styles.wrapping} {...props}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
      {...props}
    >
      {children}
    </ScrollView>
  );
}

/** Chooses one of `options`, each `{value, label, icon?}`. `children` are extra chips at the end. */
export function ChipPicker({ label, options, value, onChange, isWrapping, children }) {
  const scrollRef = useRef(null);
  const [endOffsetsByValue, setEndOffsetsByValue] = useState({});
  const [rowWidth, setRowWidth] = useState(Infinity);
  const scrollOffset = Math.max(
    0,
    (endOffsetsByValue[value] ?? 0) + SELECTED_CHIP_MARGIN - rowWidth,
  );

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ChipRow
      ref={isWrapping ? null : scrollRef}
      onLayout={({ nativeEvent: { layout } }) => setRowWidth(layout.width)}
      role="radiogroup"
      aria-label={label}
      isWrapping={isWrapping}
    >
      {options.map(option => (
        <ChoiceChip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onLayout={({ nativeEvent: { layout } }) =>
            setEndOffsetsByValue(offsets => ({
              ...offsets,
              [option.value]: layout.x + layout.width,
            }))
          }
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ChipRow>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
