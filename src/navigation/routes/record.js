import { RecordScreen } from '../../screens/Record/RecordScreen';

export const recordRoutes = [
  { name: 'Record', component: RecordScreen, path: 'record', isTabRoot: true },
];
