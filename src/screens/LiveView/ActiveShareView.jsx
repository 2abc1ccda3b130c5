import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { UserAvatar } from '../../components/Avatar';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { useFormatters } from '../../i18n/useFormatters';
import { getViewerStatus } from '../../liveShare/viewerStatus';
import { useUserRuntime } from '../../runtime/contexts';
import { createThemedStyles, useTheme } from '../../theme';
import { AlertLimits } from './AlertLimits';
import { LiveMap } from './LiveMap';
import { PositionDetails } from './PositionDetails';
import { StatusBanner } from './StatusBanner';
import { useElapsedMs } from './useElapsedMs';
import { useWatchingSignal } from './useWatchingSignal';

export function ActiveShareView({ share }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const { formatTime } = useFormatters();
  const { realtime } = useUserRuntime();
  const isConnected = useStore(realtime.store, state => state.status !== 'disconnected');
  const elapsedMs = useElapsedMs(share.receivedAtMs);
  useWatchingSignal(share.sessionId);
  const { position, rider } = share;
  const status = getViewerStatus({ share, elapsedMs, isConnected });

  return (
    <Screen layout="fill" isUnderStatusBar>
      <LiveMap position={position} status={status} />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <Row gap="md">
          <UserAvatar user={rider} size={44} />
          <Column isFlexible>
            <AppText role="heading" variant="heading" numberOfLines={2}>
              {rider.displayName}
            </AppText>
            <AppText variant="secondary">
              {t('live.view.since', { time: formatTime(share.startedAt) })}
            </AppText>
          </Column>
        </Row>
        <StatusBanner position={position} status={status} />
        {position ? (
          <PositionDetails position={position} ageMs={position.ageMs + elapsedMs} rider={rider} />
        ) : null}
        <AlertLimits />
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  panel: {
    flexGrow: 0,
    maxHeight: '64%',
    marginTop: -radii.hero,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
}));
