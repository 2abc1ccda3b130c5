/** Every query key. A plain array is a prefix that invalidates the keys below it. */
export const queryKeys = {
  me: ['me'],
  deletionPreview: ['deletionPreview'],
  dataExport: ['dataExport'],
  identityProviders: ['identityProviders'],
  emailLink: code => ['emailLink', code],

  users: ['users'],
  user: userId => ['users', 'detail', userId],
  userSearch: text => ['users', 'search', text],
  userFollowers: userId => ['users', 'followers', userId],
  horseFollowers: horseId => ['users', 'horseFollowers', horseId],
  horseFollowerCount: horseId => ['users', 'horseFollowerCount', horseId],
  blockedUsers: ['users', 'blocked'],

  followedIds: ['followedIds'],
  followingLists: ['following'],
  userFollowing: (userId, targetType) => ['following', userId, targetType],

  horses: ['horses'],
  ownHorses: ['horses', 'own'],
  userHorses: userId => ['horses', 'ofUser', userId],
  horse: horseId => ['horses', 'detail', horseId],
  horseSearch: text => ['horses', 'search', text],
  horseMembers: horseId => ['horses', 'members', horseId],

  results: ['results'],
  horseResults: horseId => ['results', horseId],
  assessmentTotals: marks => ['assessmentTotals', marks],
  assessments: ['assessments'],
  horseAssessments: horseId => ['assessments', horseId],

  sessions: ['sessions'],
  session: sessionId => ['sessions', 'detail', sessionId],
  sessionLists: ['sessions', 'list'],
  horseSessions: (horseId, filters) => ['sessions', 'list', 'ofHorse', horseId, filters],
  userSessions: (userId, filters) => ['sessions', 'list', 'ofUser', userId, filters],
  weeklyStatistics: (horseId, weekStart) => ['sessions', 'weeklyStatistics', horseId, weekStart],
  horseProgress: (horseId, period) => ['sessions', 'progress', horseId, period],
  gaitProfile: horseId => ['sessions', 'gaitProfile', horseId],
  previousProgramRuns: sessionId => ['sessions', 'previousProgramRuns', sessionId],
  track: sessionId => ['tracks', sessionId],
  publicRoute: sessionId => ['tracks', sessionId, 'public'],

  plans: ['plans'],
  planCalendar: ['plans', 'calendar'],
  pastPlanWeek: weekStart => ['plans', 'pastWeek', weekStart],
  reminders: ['reminders'],

  notifications: ['notifications'],
  notificationList: ['notifications', 'list'],
  unreadNotificationCount: ['notifications', 'unreadCount'],
  notificationSettings: ['notificationSettings'],

  feed: ['feed'],
  feedList: ['feed', 'list'],
  feedItem: itemId => ['feed', 'item', itemId],
  likes: itemId => ['feed', 'likes', itemId],
  comments: itemId => ['feed', 'comments', itemId],

  stables: ['stables'],
  stable: stableId => ['stables', 'detail', stableId],
  stableSearch: text => ['stables', 'search', text],
  stableMembers: stableId => ['stables', 'members', stableId],

  events: ['events'],
  eventList: filters => ['events', 'list', filters],
  event: eventId => ['events', 'detail', eventId],
  eventParticipants: eventId => ['events', 'participants', eventId],

  challenges: ['challenges'],
  challengeList: filters => ['challenges', 'list', filters],
  challenge: challengeId => ['challenges', 'detail', challengeId],
  leaderboard: challengeId => ['challenges', 'leaderboard', challengeId],
  pendingTags: ['challenges', 'pendingTags'],

  awards: ['awards'],
  userAwards: userId => ['awards', userId],

  liveShares: ['liveShares'],
  liveShareList: ['liveShares', 'list'],
  liveShare: sessionId => ['liveShares', 'detail', sessionId],

  treatCaches: ['treatCaches'],
  treatCacheList: ['treatCaches', 'list'],
  treatCacheFinders: cacheId => ['treatCaches', 'finders', cacheId],
};
