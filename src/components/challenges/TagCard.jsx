import plusIcon from '@iconify-icons/mdi/plus';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirmTag, useDeclineTag, useRefreshChallenges } from '../../data/challenges/hooks';
import { useHorses } from '../../data/horses/hooks';
import { getDistinctHorseName } from '../../data/horses/horseNames';
import { capitalizeText } from '../../i18n/createFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../AppText';
import { UserAvatar } from '../Avatar';
import { Card } from '../Card';
import { ChipRow } from '../ChipPicker';
import { ChoiceChip } from '../ChoiceChip';
import { useConfirmation } from '../overlays/ConfirmationDialog';
import { useToast } from '../overlays/Toast';
import { Column, Row } from '../Stack';

/** Asks which horse the kilometres of a `PendingTag` count for. `children` go below the choices. */
export function TagCard({
  tag: { sessionId, rider, localDate, distanceM },
  challengeId,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatKilometres, formatRelativeDate } = useFormatters();
  const { showToast, showErrorToast } = useToast();
  const requestConfirmation = useConfirmation();
  const refreshChallenges = useRefreshChallenges();
  const horses = useHorses().data;
  const distance = formatKilometres(distanceM);
  const confirmTag = useConfirmTag({
    onSuccess: () => showToast(t('challenges.tags.confirmedToast', { distance })),
    onError(error) {
      showErrorToast(error);
      // The author may have removed the tag or the session since the prompt was fetched.
      refreshChallenges();
    },
  });
  const declineTag = useDeclineTag({ onError: showErrorToast });
  const isBusy = confirmTag.isPending || declineTag.isPending;

  async function handleDecline() {
    const isConfirmed = await requestConfirmation({
      title: t('challenges.tags.declineTitle'),
      message: t('challenges.tags.declineMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      declineTag.mutate(sessionId);
    }
  }

  return (
    <Card>
      <Row gap="md">
        <UserAvatar user={rider} />
        <Column isFlexible>
          <AppText variant="bodyStrong">
            {t('challenges.tags.prompt', {
              name: rider.displayName,
              distance,
            })}
          </AppText>
          <AppText variant="secondary">
            {t('challenges.tags.chooseHorse', {
              date: capitalizeText(formatRelativeDate(localDate)),
            })}
          </AppText>
        </Column>
      </Row>
      <ChipRow isWrapping>
        {horses?.map(horse => (
          <ChoiceChip
            key={horse.id}
            label={getDistinctHorseName(horse, horses)}
            isDisabled={isBusy}
            onPress={() => confirmTag.mutate({ challengeId, sessionId, horseId: horse.id })}
          />
        ))}
        {horses?.length === 0 ? (
          <ChoiceChip
            icon={plusIcon}
            label={t('horses.addHorse')}
            onPress={() => navigation.navigate('HorseForm')}
          />
        ) : null}
        <ChoiceChip
          label={t('challenges.tags.decline')}
          isDisabled={isBusy}
          onPress={handleDecline}
        />
      </ChipRow>
      {children}
    </Card>
  );
}
