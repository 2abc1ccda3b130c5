import checkIcon from '@iconify-icons/mdi/check-circle';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPhaseName } from '../../classPrograms/cueTexts';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { HoldMarker } from '../../components/programs/HoldMarker';
import { getLapLabel } from '../../components/programs/programLabels';
import { Row } from '../../components/Stack';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

const BADGE_SIZE = 26;

function PhaseRow({ phase, number, isCurrent, isDone, cueMode }) {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const styles = useStyles();
  const color = isCurrent ? 'text' : 'secondaryText';
  return (
    <Row accessible gap="md" style={styles.row}>
      {isDone ? (
        <Icon icon={checkIcon} size={BADGE_SIZE} color="success" />
      ) : (
        <View style={[styles.badge, isCurrent && styles.currentBadge]}>
          <AppText variant="label" color={color} maxFontSizeMultiplier={1.15}>
            {number}
          </AppText>
        </View>
      )}
      <AppText variant={isCurrent ? 'bodyStrong' : 'body'} color={color} style={styles.name}>
        {getPhaseName(t, phase.id)}
      </AppText>
      <AppText color={color}>
        {cueMode === 'track' ? getLapLabel(t, phase) : formatElapsedTime(phase.durationS)}
      </AppText>
    </Row>
  );
}

export function PhaseChecklist({ program, phaseIndex }) {
  return (
    <Card padding="rows">
      {program.phases.map((phase, index) => (
        <Fragment key={phase.id}>
          {phase.isAfterHold ? <HoldMarker /> : null}
          <PhaseRow
            phase={phase}
            number={index + 1}
            isCurrent={index === phaseIndex}
            isDone={index < phaseIndex}
            cueMode={program.cueMode}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { minHeight: 42, paddingVertical: spacing.xs },
  name: { flex: 1 },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.mutedSurface,
  },
  currentBadge: { backgroundColor: colors.accent },
}));
