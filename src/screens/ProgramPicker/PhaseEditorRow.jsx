import arrowUpIcon from '@iconify-icons/mdi/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPhaseName } from '../../classPrograms/cueTexts';
import { PHASES } from '../../classPrograms/phases';
import { PHASE_DURATION_LIMITS_S } from '../../classPrograms/programSettings';
import { AppText } from '../../components/AppText';
import { FormTextField } from '../../components/forms/FormTextField';
import { buildNumberRules } from '../../components/forms/validationRules';
import { getLapLabel } from '../../components/programs/programLabels';
import { RoundIconButton } from '../../components/RoundIconButton';
import { Column, Row } from '../../components/Stack';
import { createThemedStyles, useTheme } from '../../theme';

/** The field is too narrow for a sentence, so every error is just the allowed range. */
function buildDurationRules(t) {
  const limits = PHASE_DURATION_LIMITS_S;
  const { validate } = buildNumberRules(t, { ...limits, isRequired: true, isInteger: true });
  return {
    validate: text => validate(text) === true || t('programs.picker.durationRange', limits),
  };
}

/** `durationField` is the `{control, name}` of the phase's duration, or null in track mode. */
export function PhaseEditorRow({ phaseId, durationField, isFirst, onMoveUp }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const name = getPhaseName(t, phaseId).toLowerCase();

  return (
    <Row gap="sm" style={styles.row}>
      <View style={[styles.gaitMark, { backgroundColor: colors.gait[PHASES[phaseId].gait] }]} />
      <Column isFlexible>
        <AppText variant="bodyStrong">{t(`programs.phases.${phaseId}.title`)}</AppText>
        <AppText variant="secondary">{t(`programs.phases.${phaseId}.detail`)}</AppText>
      </Column>
      {durationField ? (
        <FormTextField
          {...durationField}
          isLabelHidden
          label={t('programs.picker.duration', { name })}
          unit={t('programs.picker.seconds')}
          keyboardType="number-pad"
          rules={buildDurationRules(t)}
          style={styles.duration}
        />
      ) : (
        <AppText color="secondaryText">{getLapLabel(t, PHASES[phaseId])}</AppText>
      )}
      {onMoveUp ? (
        <RoundIconButton
          icon={arrowUpIcon}
          variant="muted"
          label={t('programs.picker.moveUp', { name })}
          isDisabled={isFirst}
          onPress={onMoveUp}
        />
      ) : null}
    </Row>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  row: { minHeight: sizes.target },
  gaitMark: { width: 5, height: 36, marginRight: spacing.xs, borderRadius: radii.pill },
  duration: { width: 88 },
}));
