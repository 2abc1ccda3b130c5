import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/ChipPicker';
import { Photo } from '../../components/Photo';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme';

export function CardPhotoPicker({ photos, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ChipRow role="radiogroup" aria-label={t('shareCard.photos')}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          role="radio"
          aria-label={t('shareCard.photoNumber', { number: index + 1 })}
          aria-checked={photo.id === value}
          onPress={() => onChange(photo.id)}
          style={[styles.option, photo.id === value && styles.selectedOption]}
        >
          <Photo photo={photo} isThumbnail style={styles.thumbnail} />
        </Touchable>
      ))}
    </ChipRow>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  option: { padding: 2, borderRadius: radii.md, borderWidth: 2, borderColor: colors.transparent },
  selectedOption: { borderColor: colors.accentText },
  thumbnail: { width: sizes.target, height: sizes.target, borderRadius: radii.sm },
}));
