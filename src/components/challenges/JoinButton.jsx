import { useTranslation } from 'react-i18next';

import { useJoinChallenge } from '../../data/challenges/hooks';
import { useMe } from '../../data/me/hooks';
import { Button } from '../Button';
import { useConfirmation } from '../overlays/ConfirmationDialog';
import { useToast } from '../overlays/Toast';

/** Joins `challenge` after saying what will be counted. Other props go to the `Button`. */
export function JoinButton({ challenge, ...props }) {
  const { t } = useTranslation();
  const { stable } = useMe().data;
  const requestConfirmation = useConfirmation();
  const { showToast, showErrorToast } = useToast();
  const joinChallenge = useJoinChallenge({
    onSuccess: () => showToast(t('challenges.join.toast', { title: challenge.title })),
    onError: showErrorToast,
  });

  async function handleJoin() {
    const clubNote = stable
      ? t('challenges.join.clubNote', { club: stable.name })
      : t('challenges.join.noClubNote');
    const isConfirmed = await requestConfirmation({
      title: t('challenges.join.title', { title: challenge.title }),
      message: `${t('challenges.join.message')} ${clubNote}`,
      confirmLabel: t('challenges.join.action'),
    });
    if (isConfirmed) {
      joinChallenge.mutate(challenge.id);
    }
  }

  return (
    <Button
      label={t('challenges.join.action')}
      isBusy={joinChallenge.isPending}
      onPress={handleJoin}
      {...props}
    />
  );
}
