import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GaitBar, GaitDot } from '../../components/GaitBar';
import { formatShare } from '../../components/sessions/GaitLegend';
import { useSessionFigures } from '../../components/sessions/SessionFigures';
import { Column, Row } from '../../components/Stack';
import { calculateGaitShares } from '../../recording/gaitRuns';
import { createThemedStyles } from '../../theme';
import { CardText } from './CardText';

export function CardFigures({ session }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const figures = useSessionFigures(session);
  return (
    <Column gap="xl">
      <Row justify="space-between">
        {figures.map(({ label, value }) => (
          <View key={label}>
            <CardText size="label" color="secondaryText">
              {label}
            </CardText>
            <CardText size="number">{value}</CardText>
          </View>
        ))}
      </Row>
      {session.gaitRuns.length > 0 ? (
        <Column gap="lg">
          <GaitBar gaitRuns={session.gaitRuns} height={18} />
          <Row isWrapping style={styles.legend}>
            {calculateGaitShares(session.gaitRuns).map(({ gait, share }) => (
              <Row key={gait} gap="xs">
                <GaitDot gait={gait} size={11} />
                <CardText size="body">{t(`common.gaits.${gait}`)}</CardText>
                <CardText size="bodyStrong">{formatShare(t, share)}</CardText>
              </Row>
            ))}
          </Row>
        </Column>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  legend: { columnGap: spacing.lg, rowGap: spacing.xs },
}));
