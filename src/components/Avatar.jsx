import { StyleSheet, View } from 'react-native';

import { createThemedStyles, useTheme } from '../theme';
import { selectById } from '../theme/selectById';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Photo } from './Photo';

function getInitials(name) {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0]);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

/** A round photo over initials, or over `icon`, in the colour that belongs to `id`. */
export function Avatar({ id, name, photo, icon, size = 40 }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const disc = { width: size, height: size, backgroundColor: selectById(colors.avatars, id) };
  const font = { fontSize: size * 0.36, lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[styles.avatar, disc]}>
      {icon ? (
        <Icon icon={icon} size={size * 0.55} color="onFill" />
      ) : (
        <AppText variant="bodyStrong" color="onFill" allowFontScaling={false} style={font}>
          {getInitials(name ?? '')}
        </AppText>
      )}
      {photo ? <Photo photo={photo} isThumbnail style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

export function UserAvatar({ user, size }) {
  return <Avatar id={user.id} name={user.displayName} photo={user.photo} size={size} />;
}

const useStyles = createThemedStyles(({ radii }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
}));
