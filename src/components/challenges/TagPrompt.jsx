import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePendingTags } from '../../data/challenges/hooks';
import { Banner } from '../Banner';
import { TagCard } from './TagCard';

const isWithinPeriod = ({ localDate }, { startDate, endDate }) =>
  startDate <= localDate && localDate <= endDate;

/** The newest pending tag, if any. With `challenge`, only tags dated inside it are considered. */
export function TagPrompt({ challenge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingTags = usePendingTags().data ?? [];
  const tag = pendingTags.find(candidate => !challenge || isWithinPeriod(candidate, challenge));

  if (!tag) {
    return null;
  }
  return (
    <TagCard key={tag.sessionId} tag={tag} challengeId={challenge?.id}>
      {pendingTags.length > 1 ? (
        <Banner
          tone="accent"
          message={t('challenges.tags.showAll')}
          onPress={() => navigation.navigate('ChallengeTags')}
        />
      ) : null}
    </TagCard>
  );
}
