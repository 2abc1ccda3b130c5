import cameraIcon from '@iconify-icons/mdi/camera-outline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';
import { PhotoLoadingSheet } from './PhotoLoadingSheet';
import { PhotoPickerError } from './PhotoPickerError';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PickedPhoto } from './PickedPhoto';
import { usePhotoPicker } from './usePhotoPicker';

/**
 * Picks a rider's (`shape` is `round`, 112 points) or a horse's (`wide`) photo. `value` is a photo
 * or null, which shows `placeholder`. See `useReplacePhotoUpload` for saving it.
 */
export function SinglePhotoPicker({ value, onChange, shape = 'round', placeholder }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { pickPhotos, isPicking, errorCode } = usePhotoPicker({
    maxCount: 1,
    onPick: ([photo]) => onChange(photo),
  });
  const label = t(value ? 'photos.changePhoto' : 'photos.addPhoto');
  const isRound = shape === 'round';

  return (
    <Column gap="sm">
      <Touchable
        aria-label={label}
        isDisabled={isPicking}
        onPress={() => setIsSheetOpen(true)}
        style={isRound ? styles.centered : null}
      >
        <View style={[styles.frame, styles[shape]]}>
          {value ? <PickedPhoto photo={value} style={StyleSheet.absoluteFill} /> : placeholder}
        </View>
        <Row gap="sm" style={[styles.badge, isRound ? styles.roundBadge : styles.wideBadge]}>
          <Icon icon={cameraIcon} size={18} color="onFill" />
          {isRound ? null : (
            <AppText variant="control" color="onFill">
              {label}
            </AppText>
          )}
        </Row>
      </Touchable>
      <PhotoPickerError errorCode={errorCode} />
      {isPicking ? <PhotoLoadingSheet /> : null}
      {isSheetOpen ? (
        <PhotoSourceSheet
          title={label}
          onSourceSelect={pickPhotos}
          onRemove={value ? () => onChange(null) : null}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  centered: { alignSelf: 'center' },
  frame: { overflow: 'hidden', backgroundColor: colors.accentTint },
  round: { width: 112, height: 112, borderRadius: radii.pill },
  wide: { aspectRatio: 2, borderRadius: radii.card },
  badge: { position: 'absolute', padding: spacing.sm, borderRadius: radii.pill },
  roundBadge: {
    right: -spacing.xs,
    bottom: -spacing.xs,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
  wideBadge: {
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.pictureShade,
  },
}));
