import { SyncQueueScreen } from '../../screens/SyncQueue/SyncQueueScreen';

export const syncRoutes = [{ name: 'SyncQueue', component: SyncQueueScreen, path: 'sync' }];
