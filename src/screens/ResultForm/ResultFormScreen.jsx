import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/forms/Field';
import { FormTextField } from '../../components/forms/FormTextField';
import { buildTextRules } from '../../components/forms/validationRules';
import { MeritFormLayout } from '../../components/horses/MeritFormLayout';
import { PastDateField } from '../../components/horses/PastDateField';
import { RecordBoundary } from '../../components/RecordBoundary';
import { ScoreField } from '../../components/horses/ScoreField';
import { useRecordForm } from '../../components/forms/useRecordForm';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import fieldLimits from '../../data/fieldLimits.json';
import { useDeleteResult, useResults, useSaveResult } from '../../data/merits/hooks';
import { useToday } from '../../hooks/useClockValue';
import { parseDecimal } from '../../i18n/parseDecimal';
import { useFormatters } from '../../i18n/useFormatters';
import { DisciplineField } from './DisciplineField';

const ROUNDS = ['preliminary', 'b_final', 'a_final'];
const LIMITS = fieldLimits.ResultInput;

function RoundField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'round' });
  return (
    <Field label={t('merits.result.round')}>
      <SegmentedPicker
        label={t('merits.result.round')}
        options={ROUNDS.map(value => ({ value, label: t(`merits.rounds.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

function ResultForm({ horseId, result, discipline = '' }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const today = useToday();
  const { form, recordId, closeForm } = useRecordForm(result, {
    event: result?.event ?? '',
    date: result?.date ?? today,
    discipline: result?.discipline ?? discipline,
    round: result?.round ?? ROUNDS[0],
    score: result ? formatNumber(result.score, 2) : '',
  });
  const saveResult = useSaveResult({ horseId, onSuccess: closeForm });
  const deleteResult = useDeleteResult({ horseId, onSuccess: closeForm });
  const { control } = form;

  const handleResultSubmit = form.handleSubmit(values =>
    saveResult.mutate({ ...values, id: recordId, score: parseDecimal(values.score) }),
  );

  return (
    <MeritFormLayout
      kind="result"
      savedId={result?.id}
      saveMutation={saveResult}
      deleteMutation={deleteResult}
      onSubmit={handleResultSubmit}
    >
      <FormTextField
        control={control}
        name="event"
        label={t('merits.result.event')}
        placeholder={t('merits.result.eventPlaceholder')}
        rules={buildTextRules(t, { isRequired: true, ...LIMITS.event })}
      />
      <ScoreField
        control={control}
        name="score"
        label={t('merits.result.score')}
        placeholder={formatNumber(0, 2)}
        limits={{ isRequired: true, ...LIMITS.score }}
      />
      <DisciplineField control={control} />
      <RoundField control={control} />
      <PastDateField control={control} name="date" label={t('merits.date')} />
    </MeritFormLayout>
  );
}

export function ResultFormScreen({ route }) {
  const { horseId, resultId, discipline } = route.params;
  const resultsQuery = useResults(horseId);
  if (!resultId) {
    return <ResultForm horseId={horseId} discipline={discipline} />;
  }
  return (
    <RecordBoundary query={resultsQuery} itemId={resultId} dismissal="close">
      {result => <ResultForm horseId={horseId} result={result} />}
    </RecordBoundary>
  );
}
