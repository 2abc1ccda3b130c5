import doneIcon from '@iconify-icons/mdi/check-circle';
import notDoneIcon from '@iconify-icons/mdi/circle-outline';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSetItemDone } from '../../data/plans/hooks';
import { useServices } from '../../runtime/contexts';
import { createThemedStyles } from '../../theme';
import { Icon } from '../Icon';
import { useToast } from '../overlays/Toast';
import { Touchable } from '../Touchable';

/** An item's checkbox. Without `canTick` it only marks an item that is done. */
export function TickButton({ item, canTick }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { vibration } = useServices();
  const { showErrorToast } = useToast();
  const setItemDone = useSetItemDone();
  const icon = item.isDone ? (
    <Icon icon={doneIcon} size={28} color="success" />
  ) : (
    <Icon icon={notDoneIcon} size={28} color="sectionTitle" />
  );

  function handlePress() {
    vibration.playHaptic(item.isDone ? 'selection' : 'success');
    setItemDone(item, !item.isDone).catch(showErrorToast);
  }

  if (!canTick) {
    return item.isDone ? (
      <View accessible role="img" aria-label={t('plan.done')} style={styles.target}>
        {icon}
      </View>
    ) : null;
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={item.title}
      aria-checked={item.isDone}
      onPress={handlePress}
      style={styles.target}
    >
      {icon}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  target: { width: sizes.button, alignItems: 'center', justifyContent: 'center' },
}));
