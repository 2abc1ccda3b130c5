import liveIcon from '@iconify-icons/mdi/access-point';
import liveOffIcon from '@iconify-icons/mdi/access-point-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles, useTheme } from '../../theme';
import { MapPill } from '../ride/MapPill';
import { isProblemStatus } from './LiveShareNotice';
import { LiveShareSheet } from './LiveShareSheet';
import { useLiveShareState } from './useLiveShareState';

/** Shows the state of the rider's live share during a ride, and opens its sheet. */
export function LiveSharePill() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sizes } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = useLiveShareState(state => state.status);
  const watcherCount = useLiveShareState(state => state.watcherIds.length);
  const isLive = status === 'live';
  const label =
    isLive && watcherCount > 0
      ? t('live.pill.watched', { watcherCount })
      : t(`live.pill.${status}`);

  return (
    <>
      <MapPill
        icon={isProblemStatus(status) ? liveOffIcon : liveIcon}
        iconColor={isProblemStatus(status) ? 'warningText' : 'onFill'}
        label={label}
        hitSlop={(sizes.saddleTarget - sizes.target) / 2}
        style={[styles.pill, isLive && styles.livePill]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? <LiveShareSheet onClose={() => setIsSheetOpen(false)} /> : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: { flexShrink: 0, marginLeft: 'auto' },
  livePill: { backgroundColor: colors.accent },
}));
