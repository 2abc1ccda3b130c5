import horseshoeIcon from '@iconify-icons/mdi/horseshoe';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { Icon } from './Icon';

export function AppLogo() {
  const styles = useStyles();
  return (
    <View style={styles.logo}>
      <Icon icon={horseshoeIcon} size={38} color="onFill" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  logo: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.accent,
  },
}));
