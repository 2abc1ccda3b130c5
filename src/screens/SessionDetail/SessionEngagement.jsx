import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CommentRow } from '../../components/feed/CommentRow';
import { EngagementButtons } from '../../components/feed/EngagementButtons';
import { LikersLink } from '../../components/feed/LikersLink';
import { useComments } from '../../data/engagement/hooks';
import { useFeedItem } from '../../data/feed/hooks';
import { useOutboxEntries } from '../../data/sync/hooks';
import { createThemedStyles } from '../../theme';

const MAX_COMMENT_COUNT = 2;

function EngagementCard({ itemId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const item = useFeedItem(itemId).data;
  const comments = useComments(itemId).data ?? [];
  if (!item) {
    return null;
  }
  const count = item.commentCount;
  return (
    <Card style={styles.card}>
      <EngagementButtons item={item} />
      <LikersLink item={item} />
      {comments.slice(-MAX_COMMENT_COUNT).map(comment => (
        <CommentRow key={comment.id} itemId={itemId} comment={comment} />
      ))}
      <Button
        variant="muted"
        size="small"
        label={t(count > MAX_COMMENT_COUNT ? 'feed.comments.showAll' : 'feed.comments.write', {
          count,
        })}
        onPress={() => navigation.push('FeedItem', { itemId, anchor: 'comments' })}
        style={styles.button}
      />
    </Card>
  );
}

/** The likes and latest comments, once the server has the session. */
export function SessionEngagement({ sessionId }) {
  const isUnsent = useOutboxEntries().some(
    ({ kind, recordId }) => kind === 'createSession' && recordId === sessionId,
  );
  return isUnsent ? null : <EngagementCard itemId={sessionId} />;
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  button: { marginTop: spacing.sm },
}));
