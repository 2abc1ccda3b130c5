import cameraPlusIcon from '@iconify-icons/mdi/camera-plus-outline';
import closeIcon from '@iconify-icons/mdi/close';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import fieldLimits from '../../data/fieldLimits.json';
import { createThemedStyles, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Field } from '../forms/Field';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';
import { PhotoLoadingSheet } from './PhotoLoadingSheet';
import { PhotoPickerError } from './PhotoPickerError';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PickedPhoto } from './PickedPhoto';
import { usePhotoPicker } from './usePhotoPicker';

const MAX_PHOTO_COUNT = fieldLimits.SessionCreate.photoIds.maxItems;

function CameraTile({ photoCount, isWide, isBusy, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('photos.addPhotos')}
      isDisabled={isBusy || photoCount >= MAX_PHOTO_COUNT}
      onPress={onPress}
      style={[styles.cameraTile, isWide ? styles.wideTile : styles.squareTile]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accentText} />
      ) : (
        <Icon icon={cameraPlusIcon} size={28} color="accentText" />
      )}
      {isWide ? (
        <AppText variant="control" color="accentText">
          {t('photos.addPhotos')}
        </AppText>
      ) : null}
      {photoCount > 0 ? (
        <AppText variant="caption" color="accentText">
          {t('photos.position', { number: photoCount, total: MAX_PHOTO_COUNT })}
        </AppText>
      ) : null}
    </Touchable>
  );
}

function RemovablePhoto({ photo, number, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <View style={styles.thumbnail}>
        <PickedPhoto photo={photo} isThumbnail style={StyleSheet.absoluteFill} />
        <Touchable
          aria-label={t('photos.removeNumberedPhoto', { number })}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <View style={styles.removeDisc}>
            <Icon icon={closeIcon} size={16} color="onFill" />
          </View>
        </Touchable>
      </View>
    </View>
  );
}

/**
 * Picks up to six photos. `value` lists photos from the API and picked ones, which are `{id}`.
 * `children`, such as a notes field, go to the left of the camera tile.
 */
export function PhotoPickerField({ label, value, onChange, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { pickPhotos, isPicking, errorCode } = usePhotoPicker({
    maxCount: MAX_PHOTO_COUNT - value.length,
    onPick: photos => onChange([...value, ...photos].slice(0, MAX_PHOTO_COUNT)),
  });

  return (
    <Field label={label}>
      <Row gap="sm" align="flex-start">
        {children ? <Column isFlexible>{children}</Column> : null}
        <CameraTile
          photoCount={value.length}
          isWide={!children}
          isBusy={isPicking}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {value.length > 0 ? (
        <Row isWrapping style={styles.cells}>
          {value.map((photo, index) => (
            <RemovablePhoto
              key={photo.id}
              photo={photo}
              number={index + 1}
              onRemove={() => onChange(value.filter(({ id }) => id !== photo.id))}
            />
          ))}
        </Row>
      ) : null}
      <PhotoPickerError errorCode={errorCode} />
      {isPicking ? <PhotoLoadingSheet /> : null}
      {isSheetOpen ? (
        <PhotoSourceSheet
          title={t('photos.addPhotos')}
          onSourceSelect={pickPhotos}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  cameraTile: {
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
  },
  squareTile: { width: 84 },
  wideTile: { flex: 1 },
  cells: { marginHorizontal: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  thumbnail: {
    aspectRatio: 1,
    alignItems: 'flex-end',
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.mutedSurface,
  },
  removeButton: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeDisc: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.pictureOverlay },
}));
