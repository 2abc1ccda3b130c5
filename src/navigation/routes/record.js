import { ActiveRideScreen } from '../../screens/ActiveRide/ActiveRideScreen';
import { RecordScreen } from '../../screens/Record/RecordScreen';

export const recordRoutes = [
  { name: 'Record', component: RecordScreen, path: 'record', isTabRoot: true, isDark: true },
  {
    name: 'ActiveRide',
    component: ActiveRideScreen,
    path: 'ride',
    isDark: true,
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
];
