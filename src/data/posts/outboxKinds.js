import { defineUploadKind } from '../media/outboxKinds';
import { queryKeys } from '../queryKeys';

export const postOutboxKinds = {
  uploadPostPhoto: defineUploadKind({
    titleKey: 'feed.compose.uploadPhoto',
    invalidatedKeys: [queryKeys.feed],
  }),
};
