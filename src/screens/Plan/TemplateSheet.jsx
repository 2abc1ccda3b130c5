import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { useConfirmation } from '../../components/overlays/ConfirmationDialog';
import { useSetWeekPlan } from '../../data/plans/hooks';
import { dayjs } from '../../i18n/dates';
import { formatPlanScope } from './formatPlanScope';
import { buildTemplatePlan, PLAN_TEMPLATES } from './planTemplates';
import { TemplateCard } from './TemplateCard';

/** Replaces a planned week with a template, or clears it. */
export function TemplateSheet({ week, onClose }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const setWeekPlan = useSetWeekPlan(week);
  const weekNumber = dayjs(week.weekStart).isoWeek();

  async function replacePlan(plan, { title, confirmLabel }) {
    const message = t('plan.replace.message', { weekNumber });
    if (await requestConfirmation({ title, message, confirmLabel, isDestructive: true })) {
      setWeekPlan.mutate(plan, { onSuccess: onClose });
    }
  }

  const handleTemplatePress = template =>
    replacePlan(buildTemplatePlan(template, t), {
      title: t('plan.replace.title', { name: t(`plan.templates.names.${template.id}`) }),
      confirmLabel: t('plan.replace.confirm'),
    });

  const handleClearPress = () =>
    replacePlan(
      { template: null, items: [] },
      { title: t('plan.clear.title'), confirmLabel: t('plan.clear.confirm') },
    );

  return (
    <BottomSheet
      title={t('plan.replace.action')}
      subtitle={formatPlanScope(t, week)}
      onClose={onClose}
      footer={
        <>
          <FormError error={setWeekPlan.error} />
          <Button
            variant="plainDanger"
            size="small"
            label={t('plan.clear.action')}
            isDisabled={setWeekPlan.isPending}
            onPress={handleClearPress}
          />
        </>
      }
    >
      {PLAN_TEMPLATES.map(template => (
        <TemplateCard
          key={template.id}
          template={template}
          isDisabled={setWeekPlan.isPending}
          onPress={() => handleTemplatePress(template)}
        />
      ))}
    </BottomSheet>
  );
}
