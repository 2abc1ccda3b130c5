import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { UserAvatar } from '../../components/Avatar';
import { EventPickerField } from '../../components/events/EventPickerField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useRecordForm } from '../../components/forms/useRecordForm';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/overlays/Toast';
import { PhotoPickerField } from '../../components/photos/PhotoPickerField';
import { CompanionsField } from '../../components/riders/CompanionsField';
import fieldLimits from '../../data/fieldLimits.json';
import { useMe } from '../../data/me/hooks';
import { useSavePost } from '../../data/posts/hooks';
import { listPostPhotos } from '../../data/posts/listPostPhotos';
import { HorseTagsField } from './HorseTagsField';
import { PostTextField } from './PostTextField';

const EMPTY_POST = {
  text: '',
  photoIds: [],
  photos: [],
  taggedUsers: [],
  taggedHorses: [],
  event: null,
};

// A photo or an event makes the text optional, so choosing one validates the text again.
const CONTENT_RULES = { deps: 'text' };

/** Edits the post of `item`, or writes a new one when it is undefined. */
export function PostForm({ item }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const me = useMe().data;
  const post = item?.post ?? EMPTY_POST;
  const { text, taggedUsers, taggedHorses, event } = post;
  const { form, recordId, closeForm } = useRecordForm(item, {
    text,
    photos: listPostPhotos(post),
    taggedUsers,
    taggedHorses,
    event,
  });
  const savePost = useSavePost(recordId, { previousPhotoIds: post.photoIds });
  const { control } = form;

  function handleSaved() {
    showToast(t(item ? 'feed.compose.saved' : 'feed.compose.published'));
    closeForm();
  }

  return (
    <FormScreen
      title={t(item ? 'feed.compose.editTitle' : 'feed.compose.title')}
      submitLabel={t(item ? 'common.save' : 'feed.compose.publish')}
      mutation={savePost}
      onSubmit={form.handleSubmit(values => savePost.mutate(values, { onSuccess: handleSaved }))}
    >
      <ListRow
        title={me.displayName}
        subtitle={t('feed.compose.audience')}
        leading={<UserAvatar user={me} />}
      />
      <PostTextField control={control} />
      <Controller
        control={control}
        name="photos"
        rules={CONTENT_RULES}
        render={({ field }) => <PhotoPickerField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="taggedUsers"
        render={({ field }) => (
          <CompanionsField
            label={t('feed.compose.riders')}
            maxCount={fieldLimits.PostInput.taggedUserIds.maxItems}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="taggedHorses"
        render={({ field }) => <HorseTagsField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="event"
        rules={CONTENT_RULES}
        render={({ field }) => <EventPickerField value={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  );
}
