import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Landscape } from '../../components/Landscape';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useAppRuntime } from '../../runtime/contexts';
import { createThemedStyles, useTheme } from '../../theme';
import { NIGHT_PALETTE } from '../../theme/landscapePalettes';
import { SignInButtons } from './SignInButtons';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const hasExpired = useStore(useAppRuntime().auth.store, state => state.hasExpired);

  return (
    <Screen isUnderStatusBar contentStyle={styles.content}>
      <View style={[styles.artwork, isCompact && styles.compactArtwork]}>
        <Landscape palette={NIGHT_PALETTE} groundColor={colors.background} />
      </View>
      <Column gap="md" style={styles.body}>
        <AppLogo />
        <Column gap="xs" style={styles.introduction}>
          <AppText role="heading" variant="display" style={styles.name}>
            {t('common.appName')}
          </AppText>
          <AppText variant="lead" color="secondaryText">
            {t('account.tagline')}
          </AppText>
        </Column>
        {hasExpired ? <Banner message={t('account.expired')} /> : null}
        <SignInButtons />
      </Column>
      <Button
        variant="plain"
        size="small"
        label={t('account.privacy')}
        onPress={() => navigation.navigate('Privacy')}
        style={styles.privacyLink}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: 0, paddingHorizontal: 0 },
  artwork: { flex: 1, minHeight: 110, marginBottom: -spacing.xxxl },
  // Reaches down behind the logo, which keeps the moon in view on a small phone.
  compactArtwork: { minHeight: 170, marginBottom: -88 },
  body: { paddingHorizontal: spacing.xxl },
  introduction: { marginTop: spacing.xs, marginBottom: spacing.lg },
  privacyLink: { marginTop: spacing.xs, marginBottom: -spacing.md },
  name: { textTransform: 'uppercase' },
}));
