import { DataExportScreen } from '../../screens/DataExport/DataExportScreen';
import { DeleteAccountScreen } from '../../screens/DeleteAccount/DeleteAccountScreen';
import { PrivacyScreen } from '../../screens/Privacy/PrivacyScreen';

export const privacyRoutes = [
  { name: 'Privacy', component: PrivacyScreen, path: 'settings/privacy' },
  { name: 'DataExport', component: DataExportScreen, path: 'settings/export' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'settings/delete-account' },
];
