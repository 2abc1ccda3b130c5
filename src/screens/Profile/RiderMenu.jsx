import removeIcon from '@iconify-icons/mdi/account-minus-outline';
import moreIcon from '@iconify-icons/mdi/dots-horizontal';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/overlays/ActionSheet';
import { useFollowerRemoval } from '../../components/people/useFollowerRemoval';
import { useSafetyActions } from '../../components/people/useSafetyActions';
import { RoundIconButton } from '../../components/RoundIconButton';

export function RiderMenu({ rider }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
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
      <RoundIconButton
        icon={moreIcon}
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <ActionSheet
          title={rider.displayName}
          actions={[removalAction, ...safetyActions]}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
      {reportSheet}
    </>
  );
}
