import removeIcon from '@iconify-icons/mdi/account-minus-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '../../components/overlays/MenuButton';
import { useFollowerRemoval } from '../../components/people/useFollowerRemoval';
import { useSafetyActions } from '../../components/people/useSafetyActions';

export function RiderMenu({ rider }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestRemoval } = useFollowerRemoval(rider);
  const { safetyActions, reportSheet } = useSafetyActions({
    targetType: 'user',
    targetId: rider.id,
    author: rider,
    onBlock() {
      // A slow request can succeed after the user has left the profile.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  const removalAction = rider.isFollower && {
    label: t('people.followers.remove.action'),
    icon: removeIcon,
    onPress: requestRemoval,
  };

  return (
    <>
      <MenuButton title={rider.displayName} actions={[removalAction, ...safetyActions]} />
      {reportSheet}
    </>
  );
}
