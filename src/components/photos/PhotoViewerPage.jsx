import imageOffIcon from '@iconify-icons/mdi/image-off-outline';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme';
import { EmptyState } from '../EmptyState';
import { PickedPhoto } from './PickedPhoto';

const MAX_ZOOM_SCALE = 4;

/** One photo at `size`, with its cached thumbnail behind it while it loads. iOS can pinch to zoom. */
export function PhotoViewerPage({ photo, label, size }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [status, setStatus] = useState('loading');
  const handleLoad = useCallback(() => setStatus('loaded'), []);
  const handleError = useCallback(() => setStatus('failed'), []);

  if (status === 'failed') {
    return (
      <View style={size}>
        <EmptyState
          icon={imageOffIcon}
          title={t('photos.loadFailure.title')}
          message={t('photos.loadFailure.message')}
          action={{ label: t('common.retry'), onPress: () => setStatus('loading') }}
        />
      </View>
    );
  }
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} alwaysBounceVertical={false} style={size}>
      {status === 'loading' ? (
        <View style={StyleSheet.absoluteFill}>
          <PickedPhoto photo={photo} isThumbnail resizeMode="contain" style={size} />
          <ActivityIndicator aria-hidden color={colors.onFill} style={StyleSheet.absoluteFill} />
        </View>
      ) : null}
      <PickedPhoto
        photo={photo}
        label={label}
        resizeMode="contain"
        onLoad={handleLoad}
        onError={handleError}
        style={size}
      />
    </ScrollView>
  );
}
