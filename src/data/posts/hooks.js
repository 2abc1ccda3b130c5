import { useUserRuntime } from '../../runtime/contexts';
import { selectLocalPhotoIds } from '../../sync/openPhotoStore';
import { addCachedItem, removeCachedItem, updateCachedItem } from '../feed/cacheUpdates';
import { useApiMutation } from '../queryHooks';
import { deletePost, savePost } from './endpoints';

const getIds = records => records.map(({ id }) => id);

/** Takes `{text, photos, taggedUsers, taggedHorses, event}`, and queues the new photos' uploads. */
export function useSavePost(postId, { previousPhotoIds }) {
  const { queryClient, sync } = useUserRuntime();
  return useApiMutation({
    request: (api, { text, photos, taggedUsers, taggedHorses, event }) =>
      savePost(api, postId, {
        text,
        photoIds: getIds(photos),
        taggedUserIds: getIds(taggedUsers),
        taggedHorseIds: getIds(taggedHorses),
        eventId: event?.id,
      }),
    async onSuccess(item, { photos }) {
      for (const photoId of selectLocalPhotoIds(photos, sync.photoStore)) {
        await sync.outbox.enqueueUpload({
          kind: 'uploadPostPhoto',
          photoId,
          parentRecordId: postId,
        });
      }
      await sync.outbox.cancelUploads(
        previousPhotoIds.filter(id => !item.post.photoIds.includes(id)),
      );
      updateCachedItem(queryClient, postId, () => item);
      addCachedItem(queryClient, item);
    },
  });
}

export function useDeletePost(item) {
  const { queryClient, sync } = useUserRuntime();
  return useApiMutation({
    request: api => deletePost(api, item.id),
    async onSuccess() {
      await sync.outbox.cancelUploads(item.post.photoIds);
      removeCachedItem(queryClient, item.id);
    },
  });
}
