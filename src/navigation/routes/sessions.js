import { QuickLogScreen } from '../../screens/QuickLog/QuickLogScreen';
import { SaveRideScreen } from '../../screens/SaveRide/SaveRideScreen';
import { SessionDetailScreen } from '../../screens/SessionDetail/SessionDetailScreen';
import { SessionMapScreen } from '../../screens/SessionDetail/SessionMapScreen';
import { SessionEditScreen } from '../../screens/SessionEdit/SessionEditScreen';

export const sessionRoutes = [
  { name: 'SaveRide', component: SaveRideScreen, path: 'save-ride', isForm: true },
  { name: 'QuickLog', component: QuickLogScreen, path: 'quick-log', isForm: true },
  {
    name: 'SessionDetail',
    component: SessionDetailScreen,
    path: 'sessions/:sessionId',
    isDark: true,
  },
  { name: 'SessionMap', component: SessionMapScreen, isDark: true },
  { name: 'SessionEdit', component: SessionEditScreen, isForm: true },
];
