import chevronRightIcon from '@iconify-icons/mdi/chevron-right';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

/**
 * A row with an `icon` or `leading` element, a title and a `trailing` element (a chevron by default
 * when it has `onPress`). `action` is a control of its own, beside the pressable part.
 */
export function ListRow({
  title,
  titleLineCount = 2,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  isDestructive = false,
  onPress,
  ...props
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const hasChevron = Boolean(onPress) && trailing === undefined && !action;
  return (
    <Row gap="sm">
      <Container style={styles.row} {...(onPress && { onPress })} {...props}>
        {icon ? (
          <IconBadge icon={icon} size={40} tone={isDestructive ? 'danger' : 'accent'} />
        ) : (
          leading
        )}
        <Column isFlexible>
          <AppText
            variant="bodyStrong"
            color={isDestructive ? 'dangerText' : 'text'}
            numberOfLines={titleLineCount}
          >
            {title}
          </AppText>
          {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        </Column>
        {hasChevron ? <Icon icon={chevronRightIcon} size={20} color="secondaryText" /> : trailing}
      </Container>
      {action}
    </Row>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
