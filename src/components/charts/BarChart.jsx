import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 6;

/** Columns of which one is selected. Each of `bars` is `{key, value, label, description}`. */
export function BarChart({ label, bars, selectedKey, onSelect, height = 92 }) {
  const { colors } = useTheme();
  const maxValue = Math.max(...bars.map(bar => bar.value)) || 1;
  return (
    <Row role="radiogroup" aria-label={label}>
      {bars.map(bar => {
        const isSelected = bar.key === selectedKey;
        const barHeight = Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * height);
        return (
          <Touchable
            key={bar.key}
            role="radio"
            aria-label={bar.description}
            aria-checked={isSelected}
            onPress={() => onSelect(bar.key)}
            style={styles.column}
          >
            <Svg width="100%" height={height}>
              <Rect
                x="12%"
                y={height - barHeight}
                width="76%"
                height={barHeight}
                rx={Math.min(BAR_RADIUS, barHeight / 2)}
                fill={isSelected ? colors.accentText : colors.chartBar}
              />
            </Svg>
            <AppText
              variant="caption"
              color={isSelected ? 'text' : 'secondaryText'}
              align="center"
              maxFontSizeMultiplier={1.1}
            >
              {bar.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, gap: 4 } });
