import chevronRightIcon from '@iconify-icons/mdi/chevron-right';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAwards } from '../../data/awards/hooks';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Medal } from './Medal';

/** A profile's link to the awards of `userId`. Renders nothing for a rider who shares none. */
export function AwardsPreview({ userId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const medalCount = useIsCompact() ? 4 : 5;
  const { reached = [], locked = [] } = useAwards(userId).data ?? {};
  const firstSteps = locked.filter(milestone => milestone.tier === 'bronze');
  const milestones = [...reached, ...firstSteps].slice(0, medalCount);

  if (milestones.length === 0) {
    return null;
  }
  return (
    <Card
      aria-label={t('awards.openAll', { count: reached.length })}
      onPress={() => navigation.push('Awards', { userId })}
    >
      <Row gap="xs">
        <Column isFlexible>
          <AppText variant="label">{t('awards.title')}</AppText>
        </Column>
        <AppText variant="rowNumber">{reached.length}</AppText>
        <Icon icon={chevronRightIcon} size={20} color="secondaryText" />
      </Row>
      <Row gap="xs" justify={milestones.length === medalCount ? 'space-between' : 'flex-start'}>
        {milestones.map(milestone => (
          <Medal key={milestone.kind} milestone={milestone} size={54} />
        ))}
      </Row>
    </Card>
  );
}
