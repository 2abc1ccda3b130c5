import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { ListRow } from './ListRow';

/** A `ListRow` that is a switch over its whole width, which a gloved thumb can hit. */
export function SwitchRow({ value, onChange, ...props }) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.sectionTitle },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.lightFill },
}));
