import horseIcon from '@iconify-icons/mdi/horse-variant';

import { Avatar } from '../Avatar';

export function HorseAvatar({ horse, size }) {
  return <Avatar id={horse.id} photo={horse.photo} icon={horseIcon} size={size} />;
}
