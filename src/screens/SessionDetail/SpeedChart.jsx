import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { buildGaitPaths, formatPathData } from '../../components/sessions/buildGaitPaths';
import { Column, Row } from '../../components/Stack';
import { useFormatters } from '../../i18n/useFormatters';
import { splitIntoGaitLines } from '../../recording/gaitRuns';
import { createThemedStyles, useTheme } from '../../theme';

const CHART_HEIGHT = 148;
// Half an axis label, so that the top and bottom labels are centred on their grid lines.
const PLOT_INSET = 8;
const AXIS_FRACTIONS = [0, 0.5, 1];
const AXIS_STEP_KMH = 10;
const AXIS_STEP_MS = AXIS_STEP_KMH / 3.6;

const projectY = fraction => PLOT_INSET + (1 - fraction) * (CHART_HEIGHT - 2 * PLOT_INSET);

/** Speed over riding time, from the lists of `buildSpeedSeries`, in the colours of the gaits. */
export const SpeedChart = memo(function SpeedChartView({ series, gaitRuns, durationS }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatElapsedTime } = useFormatters();
  const [width, setWidth] = useState(0);

  const maxSpeedMs = Math.max(AXIS_STEP_MS, ...series.flat().map(({ speedMs }) => speedMs));
  const stepCount = Math.ceil(maxSpeedMs / AXIS_STEP_MS);
  const projectPoint = ({ offsetS, speedMs }) => ({
    x: (offsetS / durationS) * width,
    y: projectY(speedMs / (stepCount * AXIS_STEP_MS)),
  });
  const formatLine = points => formatPathData(points.map(projectPoint));
  const formatArea = points =>
    `${formatLine([{ ...points[0], speedMs: 0 }, ...points, { ...points.at(-1), speedMs: 0 }])}Z`;
  const gaitLines = splitIntoGaitLines(series, gaitRuns);

  return (
    <Row accessible role="img" aria-label={t('sessions.speed.chart')} gap="sm" align="flex-start">
      <View style={styles.speedAxis}>
        {AXIS_FRACTIONS.map(fraction => (
          <AppText key={fraction} variant="caption" maxFontSizeMultiplier={1}>
            {fraction * stepCount * AXIS_STEP_KMH}
          </AppText>
        ))}
      </View>
      <Column isFlexible onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={CHART_HEIGHT}>
          {AXIS_FRACTIONS.map(projectY).map(y => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
          ))}
          {buildGaitPaths(gaitLines, formatArea).map(({ gait, pathData }) => (
            <Path key={gait} d={pathData} fill={colors.gait[gait]} fillOpacity={0.28} />
          ))}
          {buildGaitPaths(gaitLines, formatLine).map(({ gait, pathData }) => (
            <Path
              key={gait}
              d={pathData}
              fill="none"
              stroke={colors.gait[gait]}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
        <Row justify="space-between">
          {AXIS_FRACTIONS.map(fraction => (
            <AppText key={fraction} variant="caption">
              {formatElapsedTime(fraction * durationS)}
            </AppText>
          ))}
        </Row>
      </Column>
    </Row>
  );
});

const useStyles = createThemedStyles(() => ({
  speedAxis: {
    height: CHART_HEIGHT,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
}));
