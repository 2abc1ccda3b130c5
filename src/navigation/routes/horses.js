import { HorsesScreen } from '../../screens/Horses/HorsesScreen';

export const horseRoutes = [
  { name: 'Horses', component: HorsesScreen, path: 'horses', isTabRoot: true },
];
