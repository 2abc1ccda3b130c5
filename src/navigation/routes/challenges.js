import { ChallengeDetailScreen } from '../../screens/ChallengeDetail/ChallengeDetailScreen';
import { ChallengeFormScreen } from '../../screens/ChallengeForm/ChallengeFormScreen';
import { ChallengesScreen } from '../../screens/Challenges/ChallengesScreen';
import { ChallengeTagsScreen } from '../../screens/ChallengeTags/ChallengeTagsScreen';

export const challengeRoutes = [
  { name: 'Challenges', component: ChallengesScreen, path: 'challenges', hasTabBar: true },
  {
    name: 'ChallengeDetail',
    component: ChallengeDetailScreen,
    path: 'challenges/:challengeId',
    hasTabBar: true,
  },
  { name: 'ChallengeForm', component: ChallengeFormScreen, isForm: true },
  {
    name: 'ChallengeTags',
    component: ChallengeTagsScreen,
    path: 'companion-tags',
    hasTabBar: true,
  },
];
