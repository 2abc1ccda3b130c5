import pencilIcon from '@iconify-icons/mdi/pencil-outline';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { AssessmentTotalsCard } from '../../components/horses/AssessmentTotalsCard';
import { MarkBar } from '../../components/horses/MarkBar';
import { RecordBoundary } from '../../components/RecordBoundary';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RoundIconButton } from '../../components/RoundIconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useHorse } from '../../data/horses/hooks';
import { hasPermission } from '../../data/horses/permissions';
import { useAssessments } from '../../data/merits/hooks';
import { TRAIT_GROUPS } from '../../data/merits/traits';

function MarkGroup({ assessment, group }) {
  const { t } = useTranslation();
  const marks = assessment[group.marksField];
  const markedTraits = group.traits.filter(trait => marks[trait]);
  if (markedTraits.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t(`merits.groups.${group.name}`)} />
      <Card padding="rows">
        {markedTraits.map(trait => (
          <MarkBar
            key={trait}
            trait={trait}
            mark={marks[trait]}
            weight={assessment.weights[trait]}
          />
        ))}
      </Card>
    </>
  );
}

export function AssessmentDetailScreen({ navigation, route }) {
  const { horseId, assessmentId } = route.params;
  const { t } = useTranslation();
  const { data: horse } = useHorse(horseId);
  const assessmentsQuery = useAssessments(horseId);
  const canEdit = horse && hasPermission(horse, 'edit');

  const header = (
    <ScreenHeader overline={horse?.name} title={t('merits.assessment.title')}>
      {canEdit ? (
        <RoundIconButton
          icon={pencilIcon}
          label={t('common.edit')}
          onPress={() => navigation.navigate('AssessmentForm', { horseId, assessmentId })}
        />
      ) : null}
    </ScreenHeader>
  );

  return (
    <RecordBoundary query={assessmentsQuery} itemId={assessmentId}>
      {assessment => (
        <Screen header={header} onRefresh={assessmentsQuery.refetch}>
          <OfflineBanner query={assessmentsQuery} />
          <AssessmentTotalsCard assessment={assessment} />
          {TRAIT_GROUPS.map(group => (
            <MarkGroup key={group.name} assessment={assessment} group={group} />
          ))}
          <AppText variant="secondary" align="center">
            {t(`merits.assessment.${assessment.publishedTotal ? 'publishedNote' : 'computedNote'}`)}
          </AppText>
        </Screen>
      )}
    </RecordBoundary>
  );
}
