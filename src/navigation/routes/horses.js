import { AssessmentDetailScreen } from '../../screens/AssessmentDetail/AssessmentDetailScreen';
import { AssessmentFormScreen } from '../../screens/AssessmentForm/AssessmentFormScreen';
import { HorseFormScreen } from '../../screens/HorseForm/HorseFormScreen';
import { HorseMembersScreen } from '../../screens/HorseMembers/HorseMembersScreen';
import { HorseProfileScreen } from '../../screens/HorseProfile/HorseProfileScreen';
import { HorsesScreen } from '../../screens/Horses/HorsesScreen';
import { ResultFormScreen } from '../../screens/ResultForm/ResultFormScreen';
import { ResultHistoryScreen } from '../../screens/ResultHistory/ResultHistoryScreen';

export const horseRoutes = [
  { name: 'Horses', component: HorsesScreen, path: 'horses', isTabRoot: true },
  { name: 'HorseProfile', component: HorseProfileScreen, path: 'horses/:horseId', hasTabBar: true },
  { name: 'HorseForm', component: HorseFormScreen, isForm: true },
  { name: 'HorseMembers', component: HorseMembersScreen, path: 'horses/:horseId/members' },
  { name: 'ResultHistory', component: ResultHistoryScreen, hasTabBar: true },
  { name: 'ResultForm', component: ResultFormScreen, isForm: true },
  { name: 'AssessmentDetail', component: AssessmentDetailScreen },
  { name: 'AssessmentForm', component: AssessmentFormScreen, isForm: true },
];
