import plusIcon from '@iconify-icons/mdi/plus';
import trophyIcon from '@iconify-icons/mdi/trophy';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { DisciplineCard } from '../../components/horses/DisciplineCard';
import { Icon } from '../../components/Icon';
import { RecordBoundary } from '../../components/RecordBoundary';
import { ListRow } from '../../components/ListRow';
import { Metric } from '../../components/Metric';
import { QueryList } from '../../components/QueryList';
import { RoundIconButton } from '../../components/RoundIconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Row } from '../../components/Stack';
import { useHorse } from '../../data/horses/hooks';
import { hasPermission } from '../../data/horses/permissions';
import { getDisciplineKey, summarizeDisciplines } from '../../data/merits/disciplines';
import { useResults } from '../../data/merits/hooks';
import { useFormatters } from '../../i18n/useFormatters';

function ResultCard({ result, isBest, onPress }) {
  const { t } = useTranslation();
  const { formatNumber, formatShortDate } = useFormatters();
  return (
    <Card padding="rows">
      <ListRow
        title={result.event}
        subtitle={`${t(`merits.rounds.${result.round}`)} · ${formatShortDate(result.date)}`}
        trailing={
          <Row gap="sm">
            {isBest ? <Icon icon={trophyIcon} size={20} color="accentText" /> : null}
            <Metric value={formatNumber(result.score, 2)} />
          </Row>
        }
        onPress={onPress}
      />
    </Card>
  );
}

function ResultHistory({ horse, discipline, navigation }) {
  const { t } = useTranslation();
  const resultsQuery = useResults(horse.id);
  const summary = summarizeDisciplines(resultsQuery.data ?? []).find(
    entry => getDisciplineKey(entry.discipline) === getDisciplineKey(discipline),
  );
  const canEdit = hasPermission(horse, 'edit');
  const openForm = params => navigation.navigate('ResultForm', { horseId: horse.id, ...params });

  return (
    <Screen
      layout="fill"
      header={
        <ScreenHeader overline={horse.name} title={t('merits.result.section')}>
          {canEdit ? (
            <RoundIconButton
              icon={plusIcon}
              variant="inverse"
              label={t('merits.result.add')}
              onPress={() => openForm({ discipline })}
            />
          ) : null}
        </ScreenHeader>
      }
    >
      <QueryList
        query={resultsQuery}
        data={summary?.results ?? []}
        gap="sm"
        header={summary ? <DisciplineCard summary={summary} chartHeight={130} /> : null}
        renderItem={({ item }) => (
          <ResultCard
            result={item}
            isBest={item.score === summary.bestScore}
            onPress={canEdit ? () => openForm({ resultId: item.id }) : null}
          />
        )}
        emptyState={
          <EmptyState
            icon={trophyIcon}
            title={t('merits.result.empty')}
            message={t('merits.result.emptyDiscipline', { discipline })}
          />
        }
      />
    </Screen>
  );
}

export function ResultHistoryScreen({ navigation, route: { params } }) {
  return (
    <RecordBoundary query={useHorse(params.horseId)}>
      {horse => (
        <ResultHistory horse={horse} discipline={params.discipline} navigation={navigation} />
      )}
    </RecordBoundary>
  );
}
