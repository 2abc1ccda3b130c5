import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useToast } from '../../components/overlays/Toast';
import { Column } from '../../components/Stack';
import { getShortHorseName } from '../../data/horses/horseNames';
import { useSetWeekPlan } from '../../data/plans/hooks';
import { createThemedStyles } from '../../theme';
import { buildTemplatePlan, PLAN_TEMPLATES } from './planTemplates';
import { TemplateCard } from './TemplateCard';

/** The empty state of a week that the user may plan. */
export function TemplateOffer({ horse, week, onAddItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showErrorToast } = useToast();
  const setWeekPlan = useSetWeekPlan(week, { onError: showErrorToast });
  return (
    <>
      <Column gap="sm" style={styles.introduction}>
        <AppText role="heading" variant="title">
          {t('plan.offer.titleStart')}
          <AppText variant="title" color="accentText">
            {t('plan.offer.titleHorse', { name: getShortHorseName(horse.name) })}
          </AppText>
          {t('plan.offer.titleEnd')}
        </AppText>
        <AppText color="secondaryText">{t('plan.offer.message')}</AppText>
      </Column>
      {PLAN_TEMPLATES.map(template => (
        <TemplateCard
          key={template.id}
          template={template}
          isDisabled={setWeekPlan.isPending}
          onPress={() => setWeekPlan.mutate(buildTemplatePlan(template, t))}
        />
      ))}
      <Button variant="secondary" label={t('plan.offer.buildOwn')} onPress={onAddItem} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  introduction: { padding: spacing.xs, paddingTop: spacing.md },
}));
