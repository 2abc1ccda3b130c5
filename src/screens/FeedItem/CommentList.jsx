import commentIcon from '@iconify-icons/mdi/comment-outline';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CommentRow } from '../../components/feed/CommentRow';
import { IconBadge } from '../../components/IconBadge';
import { RowsSkeleton } from '../../components/LoadingSkeleton';
import { NextPageButton } from '../../components/NextPageButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SectionTitle } from '../../components/SectionTitle';
import { Column, Row } from '../../components/Stack';
import { useComments } from '../../data/engagement/hooks';

/** `onLayout` is called when the loaded comments appear or change size. */
export function CommentList({ itemId, onLayout }) {
  const { t } = useTranslation();
  const query = useComments(itemId);
  return (
    <>
      <SectionTitle title={t('feed.comments.title')} />
      <QueryBoundary query={query} skeleton={<RowsSkeleton rowCount={2} />}>
        {comments => (
          <Card onLayout={onLayout}>
            <NextPageButton query={query} label={t('feed.comments.showEarlier')} />
            {comments.map(comment => (
              <CommentRow key={comment.id} itemId={itemId} comment={comment} />
            ))}
            {comments.length === 0 ? (
              <Row gap="md">
                <IconBadge icon={commentIcon} size={40} />
                <Column isFlexible>
                  <AppText color="secondaryText">{t('feed.comments.empty')}</AppText>
                </Column>
              </Row>
            ) : null}
          </Card>
        )}
      </QueryBoundary>
    </>
  );
}
