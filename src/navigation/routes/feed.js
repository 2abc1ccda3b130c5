import { ComposeScreen } from '../../screens/Compose/ComposeScreen';
import { FeedScreen } from '../../screens/Feed/FeedScreen';
import { FeedItemScreen } from '../../screens/FeedItem/FeedItemScreen';
import { FeedLikersScreen } from '../../screens/FeedLikers/FeedLikersScreen';

export const feedRoutes = [
  { name: 'Feed', component: FeedScreen, path: 'feed', isTabRoot: true },
  { name: 'FeedItem', component: FeedItemScreen, path: 'feed/items/:itemId' },
  { name: 'FeedLikers', component: FeedLikersScreen, path: 'feed/items/:itemId/likes' },
  { name: 'Compose', component: ComposeScreen, isForm: true },
];
