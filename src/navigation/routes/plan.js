import { PlanScreen } from '../../screens/Plan/PlanScreen';

export const planRoutes = [{ name: 'Plan', component: PlanScreen, path: 'plan', isTabRoot: true }];
