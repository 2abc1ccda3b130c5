import checkIcon from '@iconify-icons/mdi/check-circle-outline';
import { useTranslation } from 'react-i18next';

import { TagCard } from '../../components/challenges/TagCard';
import { EmptyState } from '../../components/EmptyState';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePendingTags } from '../../data/challenges/hooks';

export function ChallengeTagsScreen({ navigation }) {
  const { t } = useTranslation();
  const tagsQuery = usePendingTags();
  return (
    <Screen layout="fill" header={<ScreenHeader title={t('challenges.tags.title')} />}>
      <QueryList
        query={tagsQuery}
        keyExtractor={tag => tag.sessionId}
        skeleton={
          <LoadingSkeleton>
            <SkeletonBlock height={150} />
          </LoadingSkeleton>
        }
        emptyState={
          <EmptyState
            icon={checkIcon}
            title={t('challenges.tags.emptyTitle')}
            message={t('challenges.tags.emptyMessage')}
            action={{
              label: t('challenges.tags.openChallenges'),
              onPress: () => navigation.popTo('Challenges'),
            }}
          />
        }
        renderItem={({ item }) => <TagCard tag={item} />}
      />
    </Screen>
  );
}
