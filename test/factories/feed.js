import { buildUser } from './users';

export const ITEM_ID = '77777777-7777-4777-8777-777777777777';

export const buildPostItem = overrides => ({
  id: ITEM_ID,
  kind: 'post',
  publishedAt: '2027-01-14T05:00:00Z',
  author: buildUser(),
  horse: null,
  likeCount: 2,
  isLiked: false,
  commentCount: 0,
  post: {
    text: 'Hej stallet!',
    isEdited: false,
    photoIds: [],
    photos: [],
    taggedUsers: [],
    taggedHorses: [],
    event: null,
  },
  ...overrides,
});
