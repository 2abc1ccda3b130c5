import { useTranslation } from 'react-i18next';

import { hasVisibleData, QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFeedItem } from '../../data/feed/hooks';
import { PostForm } from './PostForm';

function PostEditor({ header, postId }) {
  const query = useFeedItem(postId);
  if (hasVisibleData(query)) {
    return <PostForm header={header} item={query.data} />;
  }
  return (
    <Screen header={header}>
      <QueryBoundary query={query} />
    </Screen>
  );
}

export function ComposeScreen({ route }) {
  const { t } = useTranslation();
  const postId = route.params?.postId;
  const title = t(postId ? 'feed.compose.editTitle' : 'feed.compose.title');
  const header = <ScreenHeader title={title} dismissal="close" />;
  return postId ? <PostEditor header={header} postId={postId} /> : <PostForm header={header} />;
}
