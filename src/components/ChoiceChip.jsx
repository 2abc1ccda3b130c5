import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A radio when `isSelected` is given, otherwise a button. Pass `role="checkbox"` for several choices. */
export function ChoiceChip({ label, icon, isSelected, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon ? <Icon icon={icon} size={18} color={color} /> : null}
        <AppText variant="control" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, scheme, sizes }) => ({
  target: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: 250,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  selected: {
    backgroundColor: colors.inverseSurface,
    borderColor: scheme === 'dark' ? colors.text : colors.inverseSurface,
  },
  label: { flexShrink: 1 },
}));
