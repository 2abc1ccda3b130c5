import keypadIcon from '@iconify-icons/mdi/dialpad';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/forms/Field';
import { FormTextField } from '../../components/forms/FormTextField';
import { buildTextRules } from '../../components/forms/validationRules';
import { AssessmentTotalsCard } from '../../components/horses/AssessmentTotalsCard';
import { MarkBar } from '../../components/horses/MarkBar';
import { MeritFormLayout } from '../../components/horses/MeritFormLayout';
import { PastDateField } from '../../components/horses/PastDateField';
import { RecordBoundary } from '../../components/RecordBoundary';
import { ScoreField } from '../../components/horses/ScoreField';
import { useRecordForm } from '../../components/forms/useRecordForm';
import { getQueryError } from '../../components/QueryBoundary';
import fieldLimits from '../../data/fieldLimits.json';
import {
  useAssessments,
  useAssessmentTotals,
  useDeleteAssessment,
  useSaveAssessment,
} from '../../data/merits/hooks';
import { TRAIT_GROUPS } from '../../data/merits/traits';
import { useToday } from '../../hooks/useClockValue';
import { parseDecimal } from '../../i18n/parseDecimal';
import { translateError } from '../../i18n/translateError';
import { useFormatters } from '../../i18n/useFormatters';
import { MarkKeypadSheet } from './MarkKeypadSheet';

const LIMITS = fieldLimits.AssessmentInput;

function ComputedTotals({ values: { date, conformationParts, ridingParts } }) {
  const { t } = useTranslation();
  const totalsQuery = useAssessmentTotals({ date, conformationParts, ridingParts });
  const error = getQueryError(totalsQuery);
  return (
    <Field
      label={t('merits.assessment.computed')}
      hint={t('merits.assessment.computedNote')}
      error={error ? translateError(t, error) : null}
    >
      <AssessmentTotalsCard assessment={{ date, ...(!error && totalsQuery.data) }} />
    </Field>
  );
}

function AssessmentForm({ horseId, assessment }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const today = useToday();
  const [keypadTrait, setKeypadTrait] = useState(null);
  const { form, recordId, closeForm, closeScreens } = useRecordForm(assessment, {
    event: assessment?.event ?? '',
    date: assessment?.date ?? today,
    conformationParts: assessment?.conformationParts ?? {},
    ridingParts: assessment?.ridingParts ?? {},
    publishedTotal: assessment?.publishedTotal ? formatNumber(assessment.publishedTotal, 2) : '',
  });
  const saveAssessment = useSaveAssessment({ horseId, onSuccess: closeForm });
  // The assessment's detail screen lies below the form.
  const deleteAssessment = useDeleteAssessment({ horseId, onSuccess: () => closeScreens(2) });
  const { control } = form;
  const values = useWatch({ control });
  const hasMarks = TRAIT_GROUPS.some(group =>
    Object.values(values[group.marksField]).some(Boolean),
  );

  const handleAssessmentSubmit = form.handleSubmit(({ event, publishedTotal, ...marks }) =>
    saveAssessment.mutate({
      ...marks,
      id: recordId,
      event: event.trim() || null,
      publishedTotal: parseDecimal(publishedTotal),
    }),
  );

  return (
    <MeritFormLayout
      kind="assessment"
      savedId={assessment?.id}
      saveMutation={saveAssessment}
      deleteMutation={deleteAssessment}
      onSubmit={handleAssessmentSubmit}
    >
      <PastDateField control={control} name="date" label={t('merits.date')} />
      <FormTextField
        control={control}
        name="event"
        label={t('merits.assessment.event')}
        rules={buildTextRules(t, LIMITS.event)}
      />
      <Button
        variant="secondary"
        icon={keypadIcon}
        label={t('merits.assessment.enterMarks')}
        onPress={() => setKeypadTrait(TRAIT_GROUPS[0].traits[0])}
      />
      {TRAIT_GROUPS.map(({ name, marksField, traits }) => (
        <Field key={name} label={t(`merits.groups.${name}`)}>
          <Card padding="rows">
            {traits.map(trait => (
              <MarkBar
                key={trait}
                trait={trait}
                mark={values[marksField][trait]}
                onPress={() => setKeypadTrait(trait)}
              />
            ))}
          </Card>
        </Field>
      ))}
      <ComputedTotals values={values} />
      <ScoreField
        control={control}
        name="publishedTotal"
        label={t('merits.assessment.publishedTotal')}
        hint={t('merits.assessment.publishedTotalHint')}
        limits={LIMITS.publishedTotal}
        requiredMessage={hasMarks ? false : t('merits.assessment.marksRequired')}
      />
      {keypadTrait ? (
        <MarkKeypadSheet
          form={form}
          firstTrait={keypadTrait}
          onClose={() => setKeypadTrait(null)}
        />
      ) : null}
    </MeritFormLayout>
  );
}

export function AssessmentFormScreen({ route }) {
  const { horseId, assessmentId } = route.params;
  const assessmentsQuery = useAssessments(horseId);
  if (!assessmentId) {
    return <AssessmentForm horseId={horseId} />;
  }
  return (
    <RecordBoundary query={assessmentsQuery} itemId={assessmentId} dismissal="close">
      {assessment => <AssessmentForm horseId={horseId} assessment={assessment} />}
    </RecordBoundary>
  );
}
