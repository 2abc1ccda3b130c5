import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GaitBar } from '../../components/GaitBar';
import { downsamplePointLists } from '../../components/sessions/downsamplePointLists';
import { GaitLegend } from '../../components/sessions/GaitLegend';
import { RouteDrawing } from '../../components/sessions/RoutePreview';
import { SessionFigures } from '../../components/sessions/SessionFigures';
import { Column } from '../../components/Stack';
import { buildGaitRuns } from '../../recording/gaitRuns';
import { decodeTrack } from '../../recording/trackCodec';
import { createThemedStyles, ThemeProvider } from '../../theme';

export function RideSummaryCard({ ride, sections }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pointLists = useMemo(() => downsamplePointLists(decodeTrack(ride.track)), [ride]);
  const gaitRuns = useMemo(() => buildGaitRuns(sections), [sections]);
  return (
    <ThemeProvider scheme="dark">
      <Card padding="none">
        {ride.track ? (
          <RouteDrawing pointLists={pointLists} gaitRuns={gaitRuns} style={styles.route} />
        ) : null}
        <Column gap="sm" style={styles.figures}>
          <SessionFigures session={ride} />
          <GaitBar gaitRuns={gaitRuns} />
          <GaitLegend gaitRuns={gaitRuns} />
          {ride.track ? null : (
            <AppText variant="secondary">{t('sessions.saveRide.noTrack')}</AppText>
          )}
        </Column>
      </Card>
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  route: { aspectRatio: 2 },
  figures: { padding: spacing.lg },
}));
