import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBadge } from './IconBadge';

/** Says why there is nothing here and offers the next step. The actions are `Button` props. */
export function EmptyState({ icon, tone, title, message, action, secondaryAction }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={72} />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
      {action ? <Button style={styles.action} {...action} /> : null}
      {secondaryAction ? <Button variant="plain" size="small" {...secondaryAction} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.sm },
  message: { width: '100%', maxWidth: 300 },
  action: { minWidth: 220, marginTop: spacing.md, paddingHorizontal: spacing.xxl },
}));
