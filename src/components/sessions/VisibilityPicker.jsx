import { useTranslation } from 'react-i18next';

import { Field } from '../forms/Field';
import { SegmentedPicker } from '../SegmentedPicker';

const VISIBILITIES = ['private', 'followers', 'public'];

/** Chooses who sees a session, and explains the choice. */
export function VisibilityPicker({ label, value, onChange }) {
  const { t } = useTranslation();
  const fieldLabel = label ?? t('sessions.visibility.label');
  return (
    <Field label={fieldLabel} hint={t(`sessions.visibility.${value}.description`)}>
      <SegmentedPicker
        label={fieldLabel}
        options={VISIBILITIES.map(visibility => ({
          value: visibility,
          label: t(`sessions.visibility.${visibility}.name`),
        }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
