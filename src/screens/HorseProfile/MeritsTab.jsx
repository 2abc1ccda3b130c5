import assessmentIcon from '@iconify-icons/mdi/clipboard-text-outline';
import plusIcon from '@iconify-icons/mdi/plus';
import trophyIcon from '@iconify-icons/mdi/trophy-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { AssessmentTotalsCard } from '../../components/horses/AssessmentTotalsCard';
import { DisciplineCard } from '../../components/horses/DisciplineCard';
import { ListRow } from '../../components/ListRow';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RoundIconButton } from '../../components/RoundIconButton';
import { SectionTitle } from '../../components/SectionTitle';
import { hasPermission } from '../../data/horses/permissions';
import { summarizeDisciplines } from '../../data/merits/disciplines';
import { useAssessments, useResults } from '../../data/merits/hooks';

/** `kind` is `result` or `assessment`. `children` renders the items when there are any. */
function MeritSection({ horse, kind, icon, formRoute, query, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = hasPermission(horse, 'edit');
  const openForm = () => navigation.navigate(formRoute, { horseId: horse.id });
  const emptyCard = (
    <Card padding="rows">
      <ListRow
        icon={icon}
        title={t(`merits.${kind}.empty`)}
        subtitle={canEdit ? t(`merits.${kind}.emptyHint`) : null}
        onPress={canEdit ? openForm : null}
      />
    </Card>
  );
  return (
    <>
      <SectionTitle title={t(`merits.${kind}.section`)}>
        {canEdit ? (
          <RoundIconButton
            icon={plusIcon}
            variant="muted"
            label={t(`merits.${kind}.add`)}
            onPress={openForm}
          />
        ) : null}
      </SectionTitle>
      <QueryBoundary
        query={query}
        skeleton={
          <LoadingSkeleton>
            <SkeletonBlock height={130} />
          </LoadingSkeleton>
        }
      >
        {items => (items.length > 0 ? children(items) : emptyCard)}
      </QueryBoundary>
    </>
  );
}

export function MeritsTab({ horse }) {
  const navigation = useNavigation();
  const horseId = horse.id;
  const resultsQuery = useResults(horseId);
  const assessmentsQuery = useAssessments(horseId);

  const renderDiscipline = summary => (
    <DisciplineCard
      key={summary.discipline}
      summary={summary}
      onPress={() =>
        navigation.navigate('ResultHistory', { horseId, discipline: summary.discipline })
      }
    />
  );

  const renderAssessment = assessment => (
    <AssessmentTotalsCard
      key={assessment.id}
      assessment={assessment}
      onPress={() =>
        navigation.navigate('AssessmentDetail', { horseId, assessmentId: assessment.id })
      }
    />
  );

  return (
    <>
      <MeritSection
        horse={horse}
        kind="result"
        icon={trophyIcon}
        formRoute="ResultForm"
        query={resultsQuery}
      >
        {results => summarizeDisciplines(results).map(renderDiscipline)}
      </MeritSection>
      <MeritSection
        horse={horse}
        kind="assessment"
        icon={assessmentIcon}
        formRoute="AssessmentForm"
        query={assessmentsQuery}
      >
        {assessments => assessments.map(renderAssessment)}
      </MeritSection>
    </>
  );
}
