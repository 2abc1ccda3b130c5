import { BlockedUsersScreen } from '../../screens/BlockedUsers/BlockedUsersScreen';
import { FollowersScreen, HorseFollowersScreen } from '../../screens/Follows/FollowersScreen';
import { FollowingScreen } from '../../screens/Follows/FollowingScreen';
import { ProfileScreen } from '../../screens/Profile/ProfileScreen';
import { RiderProfileScreen } from '../../screens/Profile/RiderProfileScreen';
import { ProfileEditScreen } from '../../screens/ProfileEdit/ProfileEditScreen';
import { SearchScreen } from '../../screens/Search/SearchScreen';
import { StableScreen } from '../../screens/Stable/StableScreen';

export const peopleRoutes = [
  { name: 'Profile', component: ProfileScreen, path: 'profile', isTabRoot: true },
  { name: 'ProfileEdit', component: ProfileEditScreen, isForm: true },
  { name: 'RiderProfile', component: RiderProfileScreen, path: 'riders/:userId', hasTabBar: true },
  {
    name: 'Followers',
    component: FollowersScreen,
    path: 'riders/:userId/followers',
    hasTabBar: true,
  },
  {
    name: 'Following',
    component: FollowingScreen,
    path: 'riders/:userId/following',
    hasTabBar: true,
  },
  {
    name: 'HorseFollowers',
    component: HorseFollowersScreen,
    path: 'horses/:horseId/followers',
    hasTabBar: true,
  },
  { name: 'Search', component: SearchScreen, path: 'search', hasTabBar: true },
  { name: 'Stable', component: StableScreen, path: 'stables/:stableId?', hasTabBar: true },
  { name: 'BlockedUsers', component: BlockedUsersScreen, path: 'settings/blocked' },
];
