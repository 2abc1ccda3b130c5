import { AwardsScreen } from '../../screens/Awards/AwardsScreen';

export const awardRoutes = [
  { name: 'Awards', component: AwardsScreen, path: 'awards', hasTabBar: true },
];
