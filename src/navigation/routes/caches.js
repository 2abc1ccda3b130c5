import { TreatCacheMapScreen } from '../../screens/TreatCacheMap/TreatCacheMapScreen';
import { TreatCachePickerScreen } from '../../screens/TreatCacheMap/TreatCachePickerScreen';
import { TreatCachesScreen } from '../../screens/TreatCaches/TreatCachesScreen';

export const cacheRoutes = [
  { name: 'TreatCaches', component: TreatCachesScreen, path: 'treat-caches', hasTabBar: true },
  { name: 'TreatCacheMap', component: TreatCacheMapScreen, isDark: true },
  { name: 'TreatCachePicker', component: TreatCachePickerScreen, isDark: true },
];
