import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { Column } from '../../components/Stack';
import { createThemedStyles } from '../../theme';

/** `step` is `reading` or `importing`. */
export function ImportProgress({ step, remainingCount, totalCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const doneCount = totalCount - remainingCount;
  const label = t(`gpx.progress.${step}`, { number: doneCount + 1, totalCount });
  return (
    <Column gap="sm" style={styles.container}>
      <AppText variant="control" align="center">
        {label}
      </AppText>
      <ProgressBar label={label} fraction={doneCount / totalCount} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  container: { minHeight: sizes.button, justifyContent: 'center' },
}));
