import shareIcon from '@iconify-icons/mdi/share-outline';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatAwardDescription, formatAwardTitle } from '../../components/awards/awardMetrics';
import { Confetti } from '../../components/awards/Confetti';
import { Medal } from '../../components/awards/Medal';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { Column } from '../../components/Stack';
import { useSetAwardShared } from '../../data/awards/hooks';
import { useFormatters } from '../../i18n/useFormatters';
import { MilestoneProgress } from './MilestoneProgress';

function SharingControls({ award: { id, isShared } }) {
  const { t } = useTranslation();
  const setShared = useSetAwardShared();
  return (
    <>
      <FormError error={setShared.error} />
      <Button
        variant={isShared ? 'muted' : 'primary'}
        icon={isShared ? null : shareIcon}
        label={t(isShared ? 'awards.unshare' : 'awards.share')}
        isBusy={setShared.isPending}
        onPress={() => setShared.mutate({ awardId: id, isShared: !isShared })}
      />
    </>
  );
}

/** One of the user's own milestones: a reached one can be shared, a locked one shows its progress. */
export function MilestoneSheet({ milestone, onClose }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { tier, reachedAt, isShared } = milestone;
  const status = reachedAt
    ? t('awards.reachedOn', { date: formatRelativeDate(reachedAt) })
    : t('awards.locked');
  return (
    <BottomSheet
      title={formatAwardTitle(t, milestone)}
      subtitle={`${t(`awards.tiers.${tier}`)} · ${status}`}
      footer={reachedAt ? <SharingControls award={milestone} /> : null}
      onClose={onClose}
    >
      <Column align="center" gap="xs">
        <View style={styles.medal}>
          {reachedAt ? <Confetti /> : null}
          <Medal milestone={milestone} size={124} />
        </View>
        <AppText variant="heading" align="center">
          {formatAwardDescription(t, milestone)}
        </AppText>
        {reachedAt ? (
          <AppText color="secondaryText" align="center">
            {t(isShared ? 'awards.sharedNote' : 'awards.privateNote')}
          </AppText>
        ) : null}
      </Column>
      {reachedAt ? null : <MilestoneProgress label={t('awards.soFar')} milestone={milestone} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  medal: { width: 204, height: 204, alignItems: 'center', justifyContent: 'center' },
});
