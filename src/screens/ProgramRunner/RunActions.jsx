import closeIcon from '@iconify-icons/mdi/close';
import skipIcon from '@iconify-icons/mdi/skip-next';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useConfirmation } from '../../components/overlays/ConfirmationDialog';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useUserRuntime } from '../../runtime/contexts';
import { createThemedStyles } from '../../theme';

/** Has no fill, so that Pause and End stand out, but is as large a target as they are. */
function RunAction({ icon, label, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.action} {...props}>
      <Icon icon={icon} color="accentText" />
      <AppText variant="control" color="accentText" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function RunActions({ isSkipDisabled }) {
  const { t } = useTranslation();
  const { programRunner } = useUserRuntime();
  const requestConfirmation = useConfirmation();

  async function handleStop() {
    const isConfirmed = await requestConfirmation({
      title: t('programs.runner.stopTitle'),
      message: t('programs.runner.stopMessage'),
      confirmLabel: t('programs.runner.stop'),
      cancelLabel: t('programs.runner.stopCancel'),
    });
    if (isConfirmed) {
      programRunner.stopProgram();
    }
  }

  return (
    <Row gap="md">
      <RunAction icon={closeIcon} label={t('programs.runner.stop')} onPress={handleStop} />
      <RunAction
        icon={skipIcon}
        label={t('programs.runner.skip')}
        isDisabled={isSkipDisabled}
        onPress={programRunner.skipPhase}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.saddleTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
}));
