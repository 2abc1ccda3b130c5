import { RecordBoundary } from '../../components/RecordBoundary';
import { useFeedItem } from '../../data/feed/hooks';
import { PostForm } from './PostForm';

function PostEditor({ postId }) {
  const query = useFeedItem(postId);
  return (
    <RecordBoundary query={query} dismissal="close">
      {item => <PostForm item={item} />}
    </RecordBoundary>
  );
}

export function ComposeScreen({ route }) {
  const postId = route.params?.postId;
  return postId ? <PostEditor postId={postId} /> : <PostForm />;
}
