import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Column, Row } from '../../components/Stack';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { DAYS } from './weekRows';

const BAR_HEIGHT_PER_MINUTE = 0.5;

const sumMinutes = items => items.reduce((total, item) => total + item.durationMin, 0);

export function TemplateCard({ template, isDisabled, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { formatDuration } = useFormatters();
  const name = t(`plan.templates.names.${template.id}`);
  const summary = t('plan.templates.summary', {
    itemCount: template.items.length,
    duration: formatDuration(sumMinutes(template.items) * 60),
  });

  function renderBar(day) {
    const durationMin = sumMinutes(template.items.filter(item => item.day === day));
    const size = { width: isCompact ? 4 : 6, height: durationMin * BAR_HEIGHT_PER_MINUTE };
    return <View key={day} style={[styles.bar, durationMin === 0 && styles.restBar, size]} />;
  }

  return (
    <Card aria-label={`${name}, ${summary}`} isDisabled={isDisabled} onPress={onPress}>
      <Row gap="md">
        <IconBadge icon={template.icon} />
        <Column isFlexible>
          <AppText variant="subheading">{name}</AppText>
          <AppText variant="secondary">{summary}</AppText>
        </Column>
        <View style={styles.bars}>{DAYS.map(renderBar)}</View>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  bars: { height: 38, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { minHeight: 4, borderRadius: radii.pill, backgroundColor: colors.accentText },
  restBar: { backgroundColor: colors.controlBorder },
}));
