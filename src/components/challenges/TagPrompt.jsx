import expandIcon from '@iconify-icons/mdi/chevron-down';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingTags } from '../../data/challenges/hooks';
import { useFormatters } from '../../i18n/useFormatters';
import { UserAvatar } from '../Avatar';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { TagCard } from './TagCard';

const isWithinPeriod = ({ localDate }, { startDate, endDate }) =>
  startDate <= localDate && localDate <= endDate;

function CollapsedTag({ tag: { rider, distanceM }, onExpand }) {
  const { t } = useTranslation();
  const { formatKilometres } = useFormatters();
  return (
    <Card padding="rows">
      <ListRow
        aria-expanded={false}
        leading={<UserAvatar user={rider} />}
        title={t('challenges.tags.collapsedTitle', { distance: formatKilometres(distanceM) })}
        subtitle={t('challenges.tags.collapsedSubtitle', { name: rider.displayName })}
        trailing={<Icon icon={expandIcon} color="accentText" />}
        onPress={onExpand}
      />
    </Card>
  );
}

/**
 * The newest pending tag, if any. With `challenge`, only tags dated inside it are considered.
 * With `isInitiallyCollapsed` it is one row until it is pressed.
 */
export function TagPrompt({ challenge, isInitiallyCollapsed = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isCollapsed, setIsCollapsed] = useState(isInitiallyCollapsed);
  const pendingTags = usePendingTags().data ?? [];
  const tag = pendingTags.find(candidate => !challenge || isWithinPeriod(candidate, challenge));

  if (!tag) {
    return null;
  }
  if (isCollapsed) {
    return <CollapsedTag tag={tag} onExpand={() => setIsCollapsed(false)} />;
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
