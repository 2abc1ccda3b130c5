import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipPicker } from '../../components/ChipPicker';
import { ChoiceChip } from '../../components/ChoiceChip';
import { Field } from '../../components/forms/Field';
import { TextField } from '../../components/forms/TextField';
import { buildTextRules } from '../../components/forms/validationRules';
import fieldLimits from '../../data/fieldLimits.json';

const DISCIPLINES = 'T1 T2 T3 T4 T5 T6 T7 T8 V1 V2 V3 V4 V5 V6 F1 F2'.split(' ');
const OPTIONS = DISCIPLINES.map(value => ({ value, label: value }));

/** An oval track class, or any other discipline as free text. */
export function DisciplineField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'discipline',
    rules: {
      required: t('merits.result.disciplineRequired'),
      ...buildTextRules(t, { isRequired: true, ...fieldLimits.ResultInput.discipline }),
    },
  });
  const [isFreeText, setIsFreeText] = useState(
    field.value !== '' && !DISCIPLINES.includes(field.value),
  );

  function handleChoice(discipline) {
    setIsFreeText(discipline === '');
    field.onChange(discipline);
  }

  return (
    <Field label={t('merits.result.discipline')} error={fieldState.error?.message}>
      <ChipPicker
        isWrapping
        label={t('merits.result.discipline')}
        options={OPTIONS}
        value={isFreeText ? null : field.value}
        onChange={handleChoice}
      >
        <ChoiceChip
          label={t('merits.result.otherDiscipline')}
          isSelected={isFreeText}
          onPress={() => !isFreeText && handleChoice('')}
        />
      </ChipPicker>
      {isFreeText ? (
        <TextField
          ref={field.ref}
          isLabelHidden
          label={t('merits.result.disciplineName')}
          placeholder={t('merits.result.disciplinePlaceholder')}
          value={field.value}
          onChangeText={field.onChange}
        />
      ) : null}
    </Field>
  );
}
