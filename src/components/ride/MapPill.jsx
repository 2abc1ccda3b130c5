import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** A status on top of a map. With `onPress` it is a button. */
export function MapPill({
  icon,
  iconColor = 'onFill',
  label,
  isIconOnly = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  const iconOnlyProps = isIconOnly && { accessible: true, role: 'img', 'aria-label': label };
  return (
    <Container style={[styles.pill, style]} {...iconOnlyProps} {...props}>
      <Icon icon={icon} size={18} color={iconColor} />
      {isIconOnly ? null : (
        <AppText variant="control" color="onFill" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      )}
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  pill: {
    minHeight: sizes.target,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.pictureShade,
  },
  label: { flexShrink: 1 },
}));
