import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Stack';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createThemedStyles } from '../../theme';

function getStageTexts(t, { program, stage, phaseIndex }) {
  if (stage === 'warmUp') {
    return {
      title: t('programs.stageLabels.warmUp'),
      detail: t(`programs.runner.warmUpHints.${program.cueMode}`),
    };
  }
  if (stage === 'finish') {
    return {
      overline: t('programs.stageLabels.finish'),
      title: t('programs.runner.finishTitle'),
      detail: t('programs.runner.finishHint'),
    };
  }
  const { id } = program.phases[phaseIndex];
  const positionKey = stage === 'phase' ? 'phasePosition' : 'nextPosition';
  const position = { number: phaseIndex + 1, total: program.phases.length };
  return {
    overline: t(`programs.runner.${positionKey}`, position),
    title: t(`programs.phases.${id}.title`),
    detail: t(`programs.phases.${id}.detail`),
  };
}

export function StageTitle(progress) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { overline, title, detail } = getStageTexts(t, progress);
  return (
    <Column style={styles.titles}>
      {overline ? <AppText variant="label">{overline}</AppText> : null}
      <AppText role="heading" variant={isCompact ? 'pageTitle' : 'heroNumber'}>
        {title}
      </AppText>
      <AppText variant={isCompact ? 'body' : 'lead'} color="secondaryText">
        {detail}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  titles: { paddingHorizontal: spacing.xs },
}));
