import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MARK_LIMITS } from '../../data/merits/traits';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';

const MISSING_MARK = '–';

/** One trait of an assessment with its `mark`, which can be null. With `onPress` it is a button. */
export function MarkBar({ trait, mark, weight, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const { minimum, maximum } = MARK_LIMITS;
  const name = t(`merits.traits.${trait}`);
  const markText = mark ? formatNumber(mark, 1) : MISSING_MARK;
  const notes = [
    mark === minimum && t('merits.notShown'),
    weight && t('merits.weight', { weight }),
  ];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={mark ? `${name} ${markText}` : name}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap="md">
        <Column isFlexible>
          <AppText variant="control">{name}</AppText>
        </Column>
        <AppText variant="caption">{notes.filter(Boolean).join(' · ')}</AppText>
        <AppText variant="rowNumber">{markText}</AppText>
      </Row>
      <View aria-hidden>
        <ProgressBar label={name} fraction={((mark ?? minimum) - minimum) / (maximum - minimum)} />
      </View>
    </Container>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: { minHeight: sizes.target, gap: spacing.xs, paddingTop: 6, paddingBottom: spacing.md },
}));
