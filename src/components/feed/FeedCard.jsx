import { memo } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { AwardCardBody } from '../awards/AwardCardBody';
import { Card } from '../Card';
import { SyncMark } from '../sessions/SyncMark';
import { Row } from '../Stack';
import { Byline } from './Byline';
import { EngagementButtons } from './EngagementButtons';
import { HorseLink } from './HorseLink';
import { ItemMenu } from './ItemMenu';
import { AssessmentBody, ResultBody } from './MeritBodies';
import { PostBody } from './PostBody';
import { SessionBody } from './SessionBody';

/** One feed item. `isOpened` is for the item's own screen, and `onDelete` is called once it is gone. */
export const FeedCard = memo(function FeedCardView({
  item,
  isOpened = false,
  onComment,
  onDelete,
}) {
  const styles = useStyles();
  return (
    <Card role="article" padding="none">
      <Row style={styles.header}>
        <Byline item={item} />
        <ItemMenu item={item} onDelete={onDelete} />
      </Row>
      <View style={styles.body}>
        {item.session ? <SessionBody session={item.session} /> : null}
        {item.post ? <PostBody item={item} isOpened={isOpened} /> : null}
        {item.result ? <ResultBody item={item} /> : null}
        {item.assessment ? <AssessmentBody item={item} /> : null}
        {item.award ? <AwardCardBody award={item.award} /> : null}
      </View>
      <Row justify="space-between" gap="sm" style={styles.footer}>
        {item.isUnsent ? (
          <SyncMark status={item.session.syncStatus} />
        ) : (
          <EngagementButtons item={item} onComment={onComment} />
        )}
        {item.session && item.horse ? <HorseLink horse={item.horse} /> : null}
      </Row>
    </Card>
  );
});

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  header: { paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  body: { paddingHorizontal: spacing.lg },
  footer: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
}));
