import riderIcon from '@iconify-icons/mdi/account';
import horseIcon from '@iconify-icons/mdi/horse-variant';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getDistinctHorseName } from '../../data/horses/horseNames';
import { useLocalPhotoUris } from '../../data/media/hooks';
import { listPostPhotos } from '../../data/posts/listPostPhotos';
import { AppText } from '../AppText';
import { ChipRow } from '../ChipPicker';
import { ChoiceChip } from '../ChoiceChip';
import { EventLink } from '../events/EventLink';
import { PhotoGrid } from '../photos/PhotoGrid';
import { getRiderName } from '../riders/getRiderName';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';

const MAX_LINE_COUNT = 6;

function PostTags({ post: { taggedUsers, taggedHorses }, isWrapping }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (taggedUsers.length + taggedHorses.length === 0) {
    return null;
  }
  return (
    <ChipRow isWrapping={isWrapping}>
      {taggedUsers.map(rider => (
        <ChoiceChip
          key={rider.id}
          role="link"
          icon={riderIcon}
          label={getRiderName(t, rider)}
          onPress={() => navigation.push('RiderProfile', { userId: rider.id })}
        />
      ))}
      {taggedHorses.map(horse => (
        <ChoiceChip
          key={horse.id}
          role="link"
          icon={horseIcon}
          label={getDistinctHorseName(horse, taggedHorses)}
          onPress={() => navigation.push('HorseProfile', { horseId: horse.id })}
        />
      ))}
    </ChipRow>
  );
}

function PostText({ item, isOpened }) {
  const navigation = useNavigation();
  if (isOpened) {
    return (
      <AppText variant="lead" selectable>
        {item.post.text}
      </AppText>
    );
  }
  return (
    <Touchable onPress={() => navigation.push('FeedItem', { itemId: item.id })}>
      <AppText numberOfLines={MAX_LINE_COUNT}>{item.post.text}</AppText>
    </Touchable>
  );
}

export function PostBody({ item, isOpened }) {
  const localUris = useLocalPhotoUris();
  const { post } = item;
  return (
    <Column gap="md">
      {post.text ? <PostText item={item} isOpened={isOpened} /> : null}
      <PhotoGrid photos={listPostPhotos(post).filter(photo => photo.url || localUris[photo.id])} />
      {post.event ? <EventLink event={post.event} /> : null}
      <PostTags post={post} isWrapping={isOpened} />
    </Column>
  );
}
