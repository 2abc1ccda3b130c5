import horseshoeIcon from '@iconify-icons/mdi/horseshoe';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../theme';

/** Continues the native launch screen while stored data is read. */
export function StartupScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.launch}>
      <Icon icon={horseshoeIcon} size={120} color="onFill" />
    </View>
  );
}

export function StartupFailureScreen({ error, onRetry, onSignIn }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.failure}>
      <ErrorState
        error={error}
        onRetry={onRetry}
        secondaryAction={onSignIn ? { label: t('common.signInAgain'), onPress: onSignIn } : null}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  launch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  failure: { flex: 1, padding: spacing.lg, backgroundColor: colors.background },
}));
