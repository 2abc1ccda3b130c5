import { LiveViewScreen } from '../../screens/LiveView/LiveViewScreen';

export const liveRoutes = [
  { name: 'LiveView', component: LiveViewScreen, path: 'live/:sessionId', isDark: true },
];
