import { useTranslation } from 'react-i18next';

import { GAITS } from '../../recording/gaits';
import { createThemedStyles, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { GaitDot } from '../GaitBar';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

export function GaitPicker({ label, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" isWrapping>
      {GAITS.map(gait => (
        <Touchable
          key={gait}
          role="radio"
          aria-checked={gait === value}
          onPress={() => onChange(gait)}
          style={[
            styles.option,
            gait === value && [styles.selected, { borderColor: colors.gait[gait] }],
          ]}
        >
          <GaitDot gait={gait} size={10} />
          <AppText variant="bodyStrong" color={gait === value ? 'onFill' : 'text'}>
            {t(`common.gaits.${gait}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  option: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.inverseSurface },
}));
