import chevronRightIcon from '@iconify-icons/mdi/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';

/** One section of a ride. With `onSelect(section)` it is a button. */
export const SectionRow = memo(function SectionRowView({ section, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatElapsedTime, formatSpeed } = useFormatters();
  const gaitName = t(`common.gaits.${section.gait}`);
  const tempoName = t(`common.tempos.${section.tempo}`);
  const speed = `${formatSpeed(section.avgSpeedMs)} ${t('common.units.kmh')}`;
  const duration = formatElapsedTime(section.endS - section.startS);
  const correctedMark = section.userCorrected ? t('sessions.sections.corrected') : null;
  const name = t('sessions.sections.name', { number: section.idx + 1 });
  const Container = onSelect ? Touchable : View;
  const behaviour = onSelect ? { onPress: () => onSelect(section) } : { role: 'group' };

  return (
    <Container
      accessible
      aria-label={[name, gaitName, tempoName, speed, duration, correctedMark]
        .filter(Boolean)
        .join(', ')}
      {...behaviour}
      style={styles.row}
    >
      <View style={[styles.stripe, { backgroundColor: colors.gait[section.gait] }]} />
      <Column isFlexible>
        <Row gap="sm" isWrapping>
          <AppText variant="bodyStrong">{gaitName}</AppText>
          {correctedMark ? (
            <View style={styles.mark}>
              <AppText variant="caption" color="accentText" style={styles.markText}>
                {correctedMark}
              </AppText>
            </View>
          ) : null}
        </Row>
        <AppText variant="secondary">{`${tempoName} · ${speed}`}</AppText>
      </Column>
      <AppText variant="rowNumber">{duration}</AppText>
      {onSelect ? <Icon icon={chevronRightIcon} size={20} color="secondaryText" /> : null}
    </Container>
  );
});

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  stripe: { width: 5, alignSelf: 'stretch', marginVertical: 2, borderRadius: radii.pill },
  mark: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  markText: { fontWeight: '700' },
}));
