import { useTranslation } from 'react-i18next';

import { CLASS_PROGRAMS } from '../../classPrograms/programs';
import { AppText } from '../../components/AppText';
import { Field } from '../../components/forms/Field';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme';

/** The bases give rows of four and of five. */
const TILE_BASES = { tolt: '21%', fourGait: '16%' };

const listClassIds = discipline =>
  Object.keys(CLASS_PROGRAMS).filter(id => CLASS_PROGRAMS[id].discipline === discipline);

export function ClassGrid({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return Object.entries(TILE_BASES).map(([discipline, flexBasis]) => {
    const label = t(`programs.disciplines.${discipline}`);
    return (
      <Field key={discipline} label={label}>
        <Row isWrapping gap="sm" role="radiogroup" aria-label={label}>
          {listClassIds(discipline).map(id => (
            <Touchable
              key={id}
              role="radio"
              aria-label={id}
              aria-checked={id === value}
              onPress={() => onChange(id)}
              style={[styles.tile, { flexBasis }, id === value && styles.selectedTile]}
            >
              <AppText variant="rowNumber" color={id === value ? 'onFill' : 'text'}>
                {id}
              </AppText>
            </Touchable>
          ))}
        </Row>
      </Field>
    );
  });
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  tile: {
    flexGrow: 1,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  selectedTile: { backgroundColor: colors.accent },
}));
