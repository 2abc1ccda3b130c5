import turnIcon from '@iconify-icons/mdi/arrow-u-left-top';
import { useTranslation } from 'react-i18next';

import { getPhaseName } from '../../classPrograms/cueTexts';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useUserRuntime } from '../../runtime/contexts';
import { createThemedStyles } from '../../theme';

/** Fills the screen, so that it can be pressed in gloves and without looking. */
export function HoldButton({ nextPhaseId, isPaused }) {
  const { t } = useTranslation();
  const { programRunner } = useUserRuntime();
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <>
      <AppText variant="subheading" align="center">
        {t('programs.hold.title')}
      </AppText>
      <Touchable
        aria-label={t('programs.hold.action')}
        isDisabled={isPaused}
        onPress={programRunner.continueProgram}
        style={styles.button}
      >
        <Icon icon={turnIcon} size={isCompact ? 72 : 112} color="onFill" />
        <AppText variant={isCompact ? 'pageTitle' : 'display'} color="onFill" align="center">
          {t('programs.hold.action')}
        </AppText>
        <AppText variant="lead" color="onFillSecondary" align="center">
          {t('programs.stageLabels.approach', { name: getPhaseName(t, nextPhaseId) })}
        </AppText>
      </Touchable>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.hero,
    backgroundColor: colors.accent,
    boxShadow: shadows.accentGlow,
  },
}));
