import imageIcon from '@iconify-icons/mdi/image-outline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createThemedStyles } from '../../theme';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';
import { PhotoViewer } from './PhotoViewer';
import { PickedPhoto } from './PickedPhoto';

const ASPECT_RATIOS_BY_ROW_LENGTH = { 1: 1.6, 2: 2.4, 3: 3 };

function splitIntoRows(photos) {
  const splitIndex = Math.floor(photos.length / 2);
  return photos.length <= 2 ? [photos] : [photos.slice(0, splitIndex), photos.slice(splitIndex)];
}

/** A mosaic of up to six photos. A tap opens the viewer. */
export function PhotoGrid({ photos, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState(null);

  if (photos.length === 0) {
    return null;
  }

  function renderTile(photo) {
    const index = photos.indexOf(photo);
    return (
      <Touchable
        key={photo.id}
        aria-label={t('photos.openPhoto', { number: index + 1, total: photos.length })}
        onPress={() => setViewedIndex(index)}
        style={styles.tile}
      >
        <Icon icon={imageIcon} size={28} color="sectionTitle" />
        <PickedPhoto photo={photo} isThumbnail style={StyleSheet.absoluteFill} />
      </Touchable>
    );
  }

  return (
    <Column gap="xs" style={[styles.grid, style]}>
      {splitIntoRows(photos).map(row => (
        <Row
          key={row[0].id}
          gap="xs"
          align="stretch"
          style={{ aspectRatio: ASPECT_RATIOS_BY_ROW_LENGTH[row.length] }}
        >
          {row.map(renderTile)}
        </Row>
      ))}
      {viewedIndex === null ? null : (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  grid: { borderRadius: radii.md, overflow: 'hidden' },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.mutedSurface,
  },
}));
