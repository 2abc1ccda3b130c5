import plusIcon from '@iconify-icons/mdi/plus';
import trophyIcon from '@iconify-icons/mdi/trophy-outline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TagPrompt } from '../../components/challenges/TagPrompt';
import { EmptyState } from '../../components/EmptyState';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { QueryList } from '../../components/QueryList';
import { RoundIconButton } from '../../components/RoundIconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { useChallenges, useRefreshChallenges } from '../../data/challenges/hooks';
import { ChallengeCard } from './ChallengeCard';

const SCOPES = ['own', 'open', 'ended'];

const SKELETON = (
  <LoadingSkeleton>
    <SkeletonBlock height={160} radius="hero" />
    <SkeletonBlock height={160} radius="hero" />
  </LoadingSkeleton>
);

export function ChallengesScreen({ navigation }) {
  const { t } = useTranslation();
  const [scope, setScope] = useState('own');
  const challengesQuery = useChallenges(scope);
  const refreshChallenges = useRefreshChallenges();

  const handleCreate = () => navigation.navigate('ChallengeForm');
  const createAction = { label: t('challenges.create'), onPress: handleCreate };
  const browseAction = { label: t('challenges.browse'), onPress: () => setScope('open') };
  const [action, secondaryAction] =
    scope === 'open' ? [createAction] : [browseAction, createAction];

  return (
    <Screen
      layout="fill"
      header={
        <ScreenHeader title={t('challenges.title')}>
          <RoundIconButton
            icon={plusIcon}
            variant="inverse"
            label={t('challenges.form.newTitle')}
            onPress={handleCreate}
          />
        </ScreenHeader>
      }
    >
      <QueryList
        query={challengesQuery}
        header={
          <>
            <SegmentedPicker
              label={t('challenges.filter')}
              options={SCOPES.map(value => ({
                value,
                label: t(`challenges.scopes.${value}.label`),
              }))}
              value={scope}
              onChange={setScope}
            />
            {scope === 'own' ? <TagPrompt isInitiallyCollapsed /> : null}
          </>
        }
        skeleton={SKELETON}
        emptyState={
          <EmptyState
            icon={trophyIcon}
            title={t(`challenges.scopes.${scope}.emptyTitle`)}
            message={t(`challenges.scopes.${scope}.emptyMessage`)}
            action={action}
            secondaryAction={secondaryAction}
          />
        }
        renderItem={({ item }) => <ChallengeCard challenge={item} />}
        onRefresh={refreshChallenges}
      />
    </Screen>
  );
}
