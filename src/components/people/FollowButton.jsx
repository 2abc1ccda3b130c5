import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFollow } from '../../data/people/useFollow';
import { useServices } from '../../runtime/contexts';
import { Button } from '../Button';
import { useToast } from '../overlays/Toast';

/** Follows or unfollows the `user` or `horse` called `name`. */
export function FollowButton({ targetType, targetId, name, size = 'small' }) {
  const { t } = useTranslation();
  const { vibration } = useServices();
  const { showErrorToast } = useToast();
  const { isFollowed, isLoading, setFollowed } = useFollow({
    targetType,
    targetId,
    onError: showErrorToast,
  });
  const state = isFollowed ? 'followed' : 'unfollowed';

  function handlePress() {
    vibration.playHaptic('selection');
    setFollowed(!isFollowed);
  }

  return (
    <Button
      size={size}
      variant={isFollowed ? 'muted' : 'primary'}
      label={t(`people.followButton.${state}.label`)}
      aria-label={t(`people.followButton.${state}.namedLabel`, { name })}
      isDisabled={isLoading}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

// The minimum width keeps the row from shifting when the label changes.
const styles = StyleSheet.create({ button: { minWidth: 80 } });
