import checkedIcon from '@iconify-icons/mdi/radiobox-marked';
import uncheckedIcon from '@iconify-icons/mdi/radiobox-blank';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import fieldLimits from '../../data/fieldLimits.json';
import { useCreateReport } from '../../data/safety/hooks';
import { Banner } from '../Banner';
import { FormSheet } from '../forms/FormSheet';
import { FormTextField } from '../forms/FormTextField';
import { buildTextRules } from '../forms/validationRules';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { useToast } from '../overlays/Toast';

const REASONS = ['harassment', 'inappropriate', 'animal_welfare', 'spam', 'other'];

function ReasonField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'reason',
    rules: { required: t('people.report.reasonRequired') },
  });
  return (
    <>
      {fieldState.error ? <Banner tone="danger" message={fieldState.error.message} /> : null}
      <View role="radiogroup" aria-label={t('people.report.reason')}>
        {REASONS.map(reason => {
          const isSelected = reason === field.value;
          return (
            <ListRow
              key={reason}
              role="radio"
              aria-checked={isSelected}
              title={t(`people.report.reasons.${reason}`)}
              leading={
                <Icon
                  icon={isSelected ? checkedIcon : uncheckedIcon}
                  color={isSelected ? 'accentText' : 'sectionTitle'}
                />
              }
              trailing={null}
              onPress={() => field.onChange(reason)}
            />
          );
        })}
      </View>
    </>
  );
}

/** Reports an `item`, a `comment` or a `user` to the operator. */
export function ReportSheet({ targetType, targetId, onClose }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { reason: null, note: '' },
  });
  const createReport = useCreateReport({
    onSuccess() {
      showToast(t('people.report.sent'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(`people.report.titles.${targetType}`)}
      subtitle={t('people.report.subtitle')}
      submitLabel={t('people.report.submit')}
      mutation={createReport}
      isDirty={formState.dirtyFields.note}
      onSubmit={handleSubmit(values => createReport.mutate({ ...values, targetType, targetId }))}
      onClose={onClose}
    >
      <ReasonField control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t('people.report.note')}
        rules={buildTextRules(t, fieldLimits.ReportCreate.note)}
        multiline
      />
    </FormSheet>
  );
}
