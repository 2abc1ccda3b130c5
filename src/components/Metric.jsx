import { View } from 'react-native';

import { useIsCompact } from '../hooks/useIsCompact';
import { AppText } from './AppText';
import { Row } from './Stack';

/** A heavy number with its unit under a small label. `size` is `row`, `card` or `hero`. */
export function Metric({ label, value, unit, size = 'card', isOnFill = false, style }) {
  const isCompact = useIsCompact();
  const fittedSize = size === 'hero' && isCompact ? 'card' : size;
  const secondaryColor = isOnFill ? 'onFillSecondary' : 'secondaryText';
  const description = [label, String(value), unit].filter(Boolean).join(' ');
  return (
    <View accessible role="group" aria-label={description} style={style}>
      {label ? (
        <AppText variant="caption" color={secondaryColor}>
          {label}
        </AppText>
      ) : null}
      <Row align="baseline" gap="xs">
        <AppText variant={`${fittedSize}Number`} color={isOnFill ? 'onFill' : 'text'}>
          {value}
        </AppText>
        {unit ? (
          <AppText variant="control" color={secondaryColor} maxFontSizeMultiplier={1.15}>
            {unit}
          </AppText>
        ) : null}
      </Row>
    </View>
  );
}
