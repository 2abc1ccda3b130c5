import deleteIcon from '@iconify-icons/mdi/trash-can-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeleteComment } from '../../data/engagement/hooks';
import { capitalizeText } from '../../i18n/createFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { UserAvatar } from '../Avatar';
import { useConfirmation } from '../overlays/ConfirmationDialog';
import { MenuButton } from '../overlays/MenuButton';
import { useToast } from '../overlays/Toast';
import { useSafetyActions } from '../people/useSafetyActions';
import { getRiderName } from '../riders/getRiderName';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';

const AVATAR_SIZE = 34;

function CommentMenu({ itemId, comment }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { showErrorToast } = useToast();
  const deletion = useDeleteComment(itemId, { onError: showErrorToast });
  const { safetyActions, reportSheet } = useSafetyActions({
    targetType: 'comment',
    targetId: comment.id,
    author: comment.author,
  });
  const name = getRiderName(t, comment.author);

  async function handleDeletePress() {
    const isConfirmed = await requestConfirmation({
      title: t('feed.comments.delete.title'),
      message: t('feed.comments.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(comment.id);
    }
  }

  const deleteAction = comment.canDelete && {
    label: t('feed.comments.delete.action'),
    icon: deleteIcon,
    isDestructive: true,
    onPress: handleDeletePress,
  };
  return (
    <>
      <MenuButton
        variant="plain"
        label={t('feed.comments.menu', { name })}
        title={t('feed.comments.from', { name })}
        actions={[deleteAction, ...safetyActions]}
        isDisabled={deletion.isPending}
      />
      {reportSheet}
    </>
  );
}

export function CommentRow({ itemId, comment }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatRelativeDate, formatTime } = useFormatters();
  const { author, createdAt, text } = comment;
  return (
    <View>
      <Row style={styles.header}>
        <Touchable
          role="link"
          onPress={() => navigation.push('RiderProfile', { userId: author.id })}
          style={styles.author}
        >
          <UserAvatar user={author} size={AVATAR_SIZE} />
          <Column isFlexible>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {getRiderName(t, author)}
            </AppText>
            <AppText variant="caption">
              {capitalizeText(formatRelativeDate(createdAt))} {formatTime(createdAt)}
            </AppText>
          </Column>
        </Touchable>
        <CommentMenu itemId={itemId} comment={comment} />
      </Row>
      <AppText selectable style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  header: { marginRight: -spacing.md },
  author: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { marginLeft: AVATAR_SIZE + spacing.md },
}));
