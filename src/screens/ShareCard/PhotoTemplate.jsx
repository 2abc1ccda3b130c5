import { StyleSheet, View } from 'react-native';

import { HorsePicture } from '../../components/horses/HorseCover';
import { PictureShade } from '../../components/horses/PictureShade';
import { Photo } from '../../components/Photo';
import { createThemedStyles, ThemeProvider } from '../../theme';
import { CardFigures } from './CardFigures';
import { CardHeader } from './CardHeader';
import { CARD_MARGIN } from './cardLayout';
import { CardTitle } from './CardTitle';

const HEADER_OPACITIES = [0.6, 0.55, 0.45, 0.25, 0.08, 0];
const TITLE_OPACITIES = [0, 0.15, 0.48, 0.66, 0.76, 0.82, 0.85];

/** Without a `photo`, or if it fails to load, the picture is the horse's landscape. */
export function PhotoTemplate({ session, photo, onPhotoLoadEnd }) {
  const styles = useStyles();
  return (
    <ThemeProvider scheme="light">
      <View style={styles.card}>
        <View style={styles.picture}>
          <HorsePicture horseId={session.horse?.id ?? session.id} />
          {photo ? (
            <Photo
              key={photo.id}
              photo={photo}
              fadeDuration={0}
              onLoadEnd={onPhotoLoadEnd}
              style={StyleSheet.absoluteFill}
            />
          ) : null}
          <PictureShade opacities={HEADER_OPACITIES} style={styles.headerShade} />
          <CardHeader session={session} />
          <View style={styles.title}>
            <PictureShade opacities={TITLE_OPACITIES} />
            <CardTitle session={session} />
          </View>
        </View>
        <View style={styles.figures}>
          <CardFigures session={session} />
        </View>
      </View>
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { flex: 1, backgroundColor: colors.lightFill },
  picture: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderBottomLeftRadius: 56,
    borderBottomRightRadius: 56,
  },
  headerShade: { bottom: '70%' },
  title: { paddingTop: 80, paddingHorizontal: CARD_MARGIN, paddingBottom: CARD_MARGIN },
  figures: { paddingTop: spacing.xxxl, paddingHorizontal: CARD_MARGIN, paddingBottom: 72 },
}));
