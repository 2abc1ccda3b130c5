import repeatIcon from '@iconify-icons/mdi/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Stack';
import { dayjs } from '../../i18n/dates';
import { createThemedStyles } from '../../theme';
import { TemplateSheet } from './TemplateSheet';
import { WeekList } from './WeekList';
import { WeekStrip } from './WeekStrip';

/** A week that has items. Takes the props of `WeekList`. */
export function PlannedWeek(props) {
  const { week, today, isEditable, onAddItem } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const [isTemplateSheetOpen, setIsTemplateSheetOpen] = useState(false);
  const itemCount = week.items.length;
  const doneCount = week.items.filter(item => item.isDone).length;
  const repetition = week.nextPlanStart
    ? t('plan.repeatsUntil', { weekNumber: dayjs(week.nextPlanStart).isoWeek() })
    : t('plan.repeats');
  return (
    <>
      <WeekStrip week={week} today={today} onAddItem={isEditable ? onAddItem : null} />
      <Row gap="md" style={styles.inset}>
        <AppText variant="label" color={doneCount === itemCount ? 'success' : 'secondaryText'}>
          {t('plan.progress', { doneCount, count: itemCount })}
        </AppText>
        <ProgressBar
          fraction={doneCount / itemCount}
          label={t('plan.done')}
          style={styles.flexible}
        />
      </Row>
      <WeekList {...props} />
      {isEditable ? (
        <>
          <Row gap="md" style={styles.inset}>
            <Icon icon={repeatIcon} size={20} color="secondaryText" />
            <AppText variant="secondary" style={styles.flexible}>
              {repetition} {t('plan.dragHint')}
            </AppText>
          </Row>
          <Button
            variant="secondary"
            size="small"
            label={t('plan.replace.action')}
            onPress={() => setIsTemplateSheetOpen(true)}
          />
        </>
      ) : null}
      {isTemplateSheetOpen && isEditable ? (
        <TemplateSheet week={week} onClose={() => setIsTemplateSheetOpen(false)} />
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  inset: { paddingHorizontal: spacing.xs },
  flexible: { flex: 1 },
}));
