import { FeedScreen } from '../../screens/Feed/FeedScreen';

export const feedRoutes = [{ name: 'Feed', component: FeedScreen, path: 'feed', isTabRoot: true }];
