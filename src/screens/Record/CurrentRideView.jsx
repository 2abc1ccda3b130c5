import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LiveShareNotice } from '../../components/live/LiveShareNotice';
import { LiveShareRow } from '../../components/live/LiveShareRow';
import { useLiveShareState } from '../../components/live/useLiveShareState';
import { RideNotices } from '../../components/ride/RideNotices';
import { useRecorderState } from '../../components/ride/useRecorderState';
import { useResumeRide } from '../../components/ride/useResumeRide';
import { useRideHorseName } from '../../components/ride/useRideHorseName';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getRideStage } from '../../recording/recorderState';
import { CurrentRideCard } from './CurrentRideCard';

function UnsavedRideActions({ canResume }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { resumeRide, locationSheet } = useResumeRide();

  async function handleResume() {
    if (await resumeRide()) {
      navigation.navigate('ActiveRide');
    }
  }

  return (
    <>
      <Button
        size="saddle"
        label={t('record.unsaved.save')}
        onPress={() => navigation.navigate('SaveRide')}
      />
      {canResume ? (
        <Button
          size="saddle"
          variant="muted"
          label={t('record.unsaved.resume')}
          onPress={handleResume}
        />
      ) : null}
      {locationSheet}
    </>
  );
}

/** Replaces the set-up while a ride is in progress or unsaved. */
export function CurrentRideView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const horseName = useRideHorseName();
  const stage = useRecorderState(getRideStage);
  const endReason = useRecorderState(state => state.endReason);
  const isShared = useLiveShareState(state => state.sessionId !== null);
  const isEnded = stage === 'ended';

  const footer = isEnded ? (
    <UnsavedRideActions canResume={endReason !== 'limit'} />
  ) : (
    <Button
      size="saddle"
      label={t('record.openRide')}
      onPress={() => navigation.navigate('ActiveRide')}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader title={t(`record.stages.${stage}`)} overline={horseName} dismissal="none" />
      }
      footer={footer}
    >
      {/* This screen lies under the recording screen, where a second map would redraw unseen. */}
      {isFocused ? (
        <>
          <RideNotices />
          {isEnded ? (
            <Banner tone="accent" message={t(`record.unsaved.reasons.${endReason}`)} />
          ) : null}
          <LiveShareNotice />
          {isShared || !isEnded ? (
            <Card padding="rows">
              <LiveShareRow />
            </Card>
          ) : null}
          <CurrentRideCard />
        </>
      ) : null}
    </Screen>
  );
}
