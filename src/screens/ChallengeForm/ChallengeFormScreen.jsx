import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { useRecordForm } from '../../components/forms/useRecordForm';
import { buildNumberRules, buildTextRules } from '../../components/forms/validationRules';
import { RecordBoundary } from '../../components/RecordBoundary';
import { useChallenge, useSaveChallenge } from '../../data/challenges/hooks';
import fieldLimits from '../../data/fieldLimits.json';
import { useToday } from '../../hooks/useClockValue';
import { addDays } from '../../i18n/dates';
import { parseDecimal } from '../../i18n/parseDecimal';
import { useAppRuntime } from '../../runtime/contexts';
import { ClubsField } from './ClubsField';
import { PeriodField } from './PeriodField';

const LIMITS = fieldLimits.ChallengeInput;
const DEFAULT_DAY_COUNT = 30;

function ChallengeForm({ challenge }) {
  const { t } = useTranslation();
  const { pendingLink } = useAppRuntime();
  const today = useToday();
  const { form, recordId, closeForm } = useRecordForm(challenge, {
    title: challenge?.title ?? '',
    period: {
      startDate: challenge?.startDate ?? today,
      endDate: challenge?.endDate ?? addDays(today, DEFAULT_DAY_COUNT),
    },
    goalKm: String(challenge?.goalKm ?? ''),
    clubs: challenge?.clubs ?? [],
    description: challenge?.description ?? '',
  });
  const saveChallenge = useSaveChallenge({
    onSuccess() {
      closeForm();
      if (!challenge) {
        pendingLink.setState({ url: `hovtakt://challenges/${recordId}` });
      }
    },
  });
  const { control } = form;

  const handleChallengeSubmit = form.handleSubmit(({ period, goalKm, clubs, ...texts }) =>
    saveChallenge.mutate({
      ...texts,
      ...period,
      id: recordId,
      goalKm: parseDecimal(goalKm),
      clubIds: clubs.map(club => club.id),
    }),
  );

  return (
    <FormScreen
      title={t(challenge ? 'challenges.form.editTitle' : 'challenges.form.newTitle')}
      submitLabel={t(challenge ? 'common.save' : 'challenges.create')}
      mutation={saveChallenge}
      onSubmit={handleChallengeSubmit}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('challenges.form.name')}
        placeholder={t('challenges.form.namePlaceholder')}
        rules={buildTextRules(t, { isRequired: true, ...LIMITS.title })}
      />
      <PeriodField control={control} savedEndDate={challenge?.endDate} />
      <FormTextField
        control={control}
        name="goalKm"
        inputMode="numeric"
        label={t('challenges.form.goal')}
        unit={t('common.units.km')}
        rules={buildNumberRules(t, { isInteger: true, ...LIMITS.goalKm })}
      />
      <ClubsField control={control} />
      <FormTextField
        control={control}
        name="description"
        multiline
        label={t('challenges.form.description')}
        placeholder={t('challenges.form.descriptionPlaceholder')}
        rules={buildTextRules(t, LIMITS.description)}
      />
    </FormScreen>
  );
}

export function ChallengeFormScreen({ route }) {
  const challengeId = route.params?.challengeId;
  const challengeQuery = useChallenge(challengeId);
  if (!challengeId) {
    return <ChallengeForm />;
  }
  return (
    <RecordBoundary query={challengeQuery} dismissal="close">
      {challenge => <ChallengeForm challenge={challenge} />}
    </RecordBoundary>
  );
}
