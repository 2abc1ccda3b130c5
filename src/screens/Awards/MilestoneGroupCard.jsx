import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatAwardTitle } from '../../components/awards/awardMetrics';
import { Medal } from '../../components/awards/Medal';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useIsCompact } from '../../hooks/useIsCompact';
import { MilestoneProgress } from './MilestoneProgress';

export function MilestoneGroupCard({ group: { name, milestones }, onSelect }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const nextMilestone = milestones.find(milestone => !milestone.reachedAt);
  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {t(`awards.groups.${name}`)}
      </AppText>
      <Row isWrapping>
        {milestones.map(milestone => (
          <Touchable
            key={milestone.kind}
            aria-label={t(milestone.reachedAt ? 'awards.reachedLabel' : 'awards.lockedLabel', {
              title: formatAwardTitle(t, milestone),
            })}
            onPress={() => onSelect(milestone.kind)}
            style={styles.cell}
          >
            <Medal milestone={milestone} size={isCompact ? 58 : 68} />
          </Touchable>
        ))}
      </Row>
      {nextMilestone ? (
        <MilestoneProgress
          label={t('awards.next', { title: formatAwardTitle(t, nextMilestone) })}
          milestone={nextMilestone}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ cell: { width: '25%', alignItems: 'center' } });
