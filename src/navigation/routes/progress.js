import { GpxImportScreen } from '../../screens/GpxImport/GpxImportScreen';
import { ShareCardScreen } from '../../screens/ShareCard/ShareCardScreen';

export const progressRoutes = [
  { name: 'GpxImport', component: GpxImportScreen, path: 'import', isForm: true },
  { name: 'ShareCard', component: ShareCardScreen, isForm: true, isDark: true },
];
