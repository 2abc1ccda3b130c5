import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../data/fieldLimits.json';
import { getShortHorseName } from '../../data/horses/horseNames';
import { FormTextField } from '../forms/FormTextField';
import { buildTextRules } from '../forms/validationRules';
import { PhotoPickerField } from '../photos/PhotoPickerField';
import { CompanionsField } from '../riders/CompanionsField';
import { VisibilityPicker } from './VisibilityPicker';

/** The fields `notes` and `photos` of a react-hook-form `control`. */
export function FormNotesAndPhotos({ control, horse }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'photos' });
  return (
    <PhotoPickerField
      label={t('sessions.form.notesAndPhotos')}
      value={field.value}
      onChange={field.onChange}
    >
      <FormTextField
        control={control}
        name="notes"
        rules={buildTextRules(t, fieldLimits.SessionCreate.notes)}
        label={t('sessions.form.notes')}
        isLabelHidden
        placeholder={
          horse
            ? t('sessions.form.notesPromptWithHorse', { horse: getShortHorseName(horse.name) })
            : t('sessions.form.notesPrompt')
        }
        multiline
      />
    </PhotoPickerField>
  );
}

export function FormCompanions({ control }) {
  const { field } = useController({ control, name: 'companions' });
  return <CompanionsField value={field.value} onChange={field.onChange} />;
}

export function FormVisibility({ control }) {
  const { field } = useController({ control, name: 'visibility' });
  return <VisibilityPicker value={field.value} onChange={field.onChange} />;
}
