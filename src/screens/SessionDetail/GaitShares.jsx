import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { formatShare } from '../../components/sessions/GaitLegend';
import { Column, Row } from '../../components/Stack';
import { useFormatters } from '../../i18n/useFormatters';
import { buildGaitRuns, calculateGaitShares } from '../../recording/gaitRuns';
import { createThemedStyles, useTheme } from '../../theme';

function sumGaitDistanceM(sections, gait) {
  return sections
    .filter(section => section.gait === gait)
    .reduce((sum, { startS, endS, avgSpeedMs }) => sum + (endS - startS) * avgSpeedMs, 0);
}

/** The time, distance and mean speed of each ridden gait. */
export const GaitShares = memo(function GaitSharesView({ sections }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDuration, formatKilometres, formatSpeed } = useFormatters();
  return (
    <>
      <SectionTitle title={t('sessions.gaits.title')} />
      <Card>
        {calculateGaitShares(buildGaitRuns(sections)).map(({ gait, durationS, share }) => {
          const distanceM = sumGaitDistanceM(sections, gait);
          return (
            <Column key={gait} gap="xs" accessible>
              <Row gap="sm" align="flex-end">
                <Column isFlexible>
                  <AppText variant="bodyStrong">{t(`common.gaits.${gait}`)}</AppText>
                  <AppText variant="secondary">
                    {t('sessions.gaits.figures', {
                      duration: formatDuration(durationS),
                      distance: formatKilometres(distanceM),
                      speed: formatSpeed(distanceM / durationS),
                    })}
                  </AppText>
                </Column>
                <AppText variant="rowNumber">{formatShare(t, share)}</AppText>
              </Row>
              <View style={styles.track}>
                <View
                  style={[
                    styles.fill,
                    { width: `${share * 100}%`, backgroundColor: colors.gait[gait] },
                  ]}
                />
              </View>
            </Column>
          );
        })}
      </Card>
    </>
  );
});

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.mutedSurface },
  fill: { minWidth: 6, height: 6, borderRadius: radii.pill },
}));
