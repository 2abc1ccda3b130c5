import { ProfileScreen } from '../../screens/Profile/ProfileScreen';

export const peopleRoutes = [
  { name: 'Profile', component: ProfileScreen, path: 'profile', isTabRoot: true },
];
