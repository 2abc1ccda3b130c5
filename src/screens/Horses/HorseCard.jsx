import horseshoeIcon from '@iconify-icons/mdi/horseshoe';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HorseCover } from '../../components/horses/HorseCover';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { getShoeingStatus } from '../../data/horses/shoeing';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

const SHOEING_COLORS = { upcoming: 'text', due: 'warningText', overdue: 'dangerText' };

function ShoeingStatusRow({ horse }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatShortDate } = useFormatters();
  const status = getShoeingStatus(horse, useToday());
  if (!status) {
    return null;
  }
  const color = SHOEING_COLORS[status.state];
  return (
    <Row gap="sm" style={[styles.shoeing, styles[status.state]]}>
      <Icon icon={horseshoeIcon} size={20} color={color} />
      <Column isFlexible>
        <AppText variant="control" color={color}>
          {t(status.state === 'overdue' ? 'horses.shoeing.overdueBy' : 'horses.shoeing.dueIn', {
            count: status.dayCount,
          })}
        </AppText>
      </Column>
      <AppText variant="secondary" color={color}>
        {formatShortDate(horse.shoeingDueDate)}
      </AppText>
    </Row>
  );
}

export function HorseCard({ horse }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card padding="none" onPress={() => navigation.navigate('HorseProfile', { horseId: horse.id })}>
      <HorseCover horse={horse} style={styles.cover}>
        <View style={styles.role}>
          <AppText variant="label" color="onFill">
            {t(`horses.roles.${horse.role}`)}
          </AppText>
        </View>
      </HorseCover>
      <ShoeingStatusRow horse={horse} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  cover: { minHeight: 204 },
  role: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.pictureOverlay,
  },
  shoeing: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  due: { backgroundColor: colors.warningTint },
  overdue: { backgroundColor: colors.dangerTint },
}));
