import backIcon from '@iconify-icons/mdi/chevron-left';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { MARK_LIMITS, TRAIT_GROUPS } from '../../data/merits/traits';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

const MARK_STEP = 0.5;
const MARKS = Array.from(
  { length: (MARK_LIMITS.maximum - MARK_LIMITS.minimum) / MARK_STEP + 1 },
  (_, index) => MARK_LIMITS.minimum + index * MARK_STEP,
);
const STEPS = TRAIT_GROUPS.flatMap(group => group.traits.map(trait => ({ group, trait })));

function MarkKey({ mark, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  return (
    <Touchable onPress={onPress} style={[styles.key, isSelected && styles.selectedKey]}>
      <AppText
        variant={mark ? 'heading' : 'caption'}
        color={isSelected ? 'onFill' : 'text'}
        align="center"
      >
        {mark ? formatNumber(mark, 1) : t('merits.assessment.noMark')}
      </AppText>
    </Touchable>
  );
}

/** Takes one tap a trait: each mark moves on to the next trait, and the last closes the sheet. */
export function MarkKeypadSheet({ form, firstTrait, onClose }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const values = useWatch({ control: form.control });
  const [index, setIndex] = useState(STEPS.findIndex(({ trait }) => trait === firstTrait));
  const getMark = ({ group, trait }) => values[group.marksField][trait];
  const step = STEPS[index];
  const previousStep = STEPS[index - 1];
  const position = t('merits.assessment.position', { number: index + 1, total: STEPS.length });

  function handleMarkPress(mark) {
    form.setValue(`${step.group.marksField}.${step.trait}`, mark, { shouldDirty: true });
    form.clearErrors('publishedTotal');
    if (index === STEPS.length - 1) {
      onClose();
    } else {
      setIndex(index + 1);
    }
  }

  return (
    <BottomSheet
      title={t(`merits.traits.${step.trait}`)}
      subtitle={`${t(`merits.groups.${step.group.name}`)} · ${position}`}
      onClose={onClose}
    >
      <ProgressBar label={position} fraction={(index + 1) / STEPS.length} />
      <Row gap="sm" isWrapping>
        {[...MARKS, null].map(mark => (
          <MarkKey
            key={String(mark)}
            mark={mark}
            isSelected={mark ? mark === getMark(step) : false}
            onPress={() => handleMarkPress(mark)}
          />
        ))}
      </Row>
      <Button
        variant="plain"
        size="small"
        icon={backIcon}
        label={
          previousStep && getMark(previousStep)
            ? `${t(`merits.traits.${previousStep.trait}`)} ${formatNumber(getMark(previousStep), 1)}`
            : t('merits.assessment.previous')
        }
        isDisabled={!previousStep}
        onPress={() => setIndex(index - 1)}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  key: {
    flexBasis: '21%',
    flexGrow: 1,
    minHeight: sizes.saddleTarget,
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.mutedSurface,
  },
  selectedKey: { backgroundColor: colors.accent },
}));
