import playIcon from '@iconify-icons/mdi/play';
import watchIcon from '@iconify-icons/mdi/watch-variant';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { LocationSheet } from '../../components/ride/LocationSheet';
import { useUserRuntime } from '../../runtime/contexts';
import { createThemedStyles } from '../../theme';
import { useIsWatchPaired } from './useIsWatchPaired';

export function StartControls({ onQuickLog }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rideDraft, services } = useUserRuntime();
  const isWatchPaired = useIsWatchPaired();
  const [refusedPermission, setRefusedPermission] = useState(null);

  async function startRide(options) {
    const outcome = await rideDraft.startRide(options);
    if (outcome === 'granted' || outcome === 'busy') {
      services.vibration.playHaptic('success');
    } else {
      setRefusedPermission(outcome);
    }
  }

  function handleQuickLog() {
    setRefusedPermission(null);
    onQuickLog();
  }

  return (
    <>
      <Button size="saddle" icon={playIcon} label={t('record.start')} onPress={() => startRide()} />
      {isWatchPaired ? (
        <Button
          variant="plain"
          size="small"
          icon={watchIcon}
          label={t('record.startFromWatch')}
          style={styles.watchButton}
          onPress={() => startRide({ isPaused: true })}
        />
      ) : null}
      {refusedPermission ? (
        <LocationSheet
          permission={refusedPermission}
          onQuickLog={handleQuickLog}
          onClose={() => setRefusedPermission(null)}
        />
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  watchButton: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
}));
