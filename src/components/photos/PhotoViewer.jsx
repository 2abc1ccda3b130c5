import chevronLeftIcon from '@iconify-icons/mdi/chevron-left';
import chevronRightIcon from '@iconify-icons/mdi/chevron-right';
import closeIcon from '@iconify-icons/mdi/close';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, ThemeProvider } from '../../theme';
import { AppText } from '../AppText';
import { Backdrop } from '../overlays/Backdrop';
import { Portal } from '../overlays/Portal';
import { RoundIconButton } from '../RoundIconButton';
import { Column, Row } from '../Stack';
import { PhotoViewerPage } from './PhotoViewerPage';

function PagerControls({ index, photoCount, onIndexChange }) {
  const { t } = useTranslation();
  return (
    <>
      <RoundIconButton
        icon={chevronLeftIcon}
        label={t('photos.previousPhoto')}
        variant="muted"
        isDisabled={index <= 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <AppText variant="rowNumber" aria-live="polite">
        {t('photos.position', { number: index + 1, total: photoCount })}
      </AppText>
      <RoundIconButton
        icon={chevronRightIcon}
        label={t('photos.nextPhoto')}
        variant="muted"
        isDisabled={index >= photoCount - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </>
  );
}

function PhotoPager({ photos, initialIndex, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  const [index, setIndex] = useState(initialIndex);
  const [pageSize, setPageSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    setPageSize({ width: layout.width, height: layout.height });
  }

  function handleScroll({ nativeEvent: { contentOffset } }) {
    const nearestIndex = Math.round(contentOffset.x / pageSize.width);
    setIndex(Math.min(Math.max(nearestIndex, 0), photos.length - 1));
  }

  const getPageLayout = (_, pageIndex) => ({
    index: pageIndex,
    length: pageSize.width,
    offset: pageSize.width * pageIndex,
  });

  const renderPage = page => (
    <PhotoViewerPage
      photo={page.item}
      label={t('photos.photoLabel', { number: page.index + 1, total: photos.length })}
      size={pageSize}
    />
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('photos.viewerTitle')}
      onAccessibilityEscape={onClose}
      style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar barStyle="light-content" />
      <Row justify="flex-end" style={styles.toolbar}>
        <RoundIconButton
          icon={closeIcon}
          label={t('common.close')}
          variant="muted"
          onPress={onClose}
        />
      </Row>
      <Column isFlexible onLayout={handleLayout}>
        {pageSize ? (
          <FlatList
            ref={listRef}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            data={photos}
            initialScrollIndex={initialIndex}
            getItemLayout={getPageLayout}
            renderItem={renderPage}
            onScroll={handleScroll}
          />
        ) : null}
      </Column>
      <Row gap="xl" justify="center" style={styles.toolbar}>
        {photos.length > 1 ? (
          <PagerControls
            index={index}
            photoCount={photos.length}
            onIndexChange={nextIndex => listRef.current.scrollToIndex({ index: nextIndex })}
          />
        ) : null}
      </Row>
    </View>
  );
}

/** Shows `photos` one at a time on the whole screen, for as long as it is mounted. */
export function PhotoViewer(props) {
  if (!useIsFocused()) {
    return null;
  }
  return (
    <ThemeProvider scheme="dark">
      <Portal>
        <Backdrop onDismiss={props.onClose} />
        <PhotoPager {...props} />
      </Portal>
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  viewer: { flex: 1, backgroundColor: colors.background },
  toolbar: { minHeight: 68, paddingHorizontal: spacing.lg },
}));
