import { View } from 'react-native';

import { ListRow } from '../ListRow';
import { BottomSheet } from './BottomSheet';

/** A menu of `actions`, each `{label, icon, onPress, description?, isDestructive?}` or falsy. */
export function ActionSheet({ title, actions, onClose }) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View>
        {actions.filter(Boolean).map(({ label, description, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            icon={icon}
            isDestructive={isDestructive}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
