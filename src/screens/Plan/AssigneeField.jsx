import { useTranslation } from 'react-i18next';

import { ChipPicker } from '../../components/ChipPicker';
import { Field } from '../../components/forms/Field';
import { useHorseMembers } from '../../data/horses/hooks';

/** Chooses the member who does an item. A horse with one member has no such choice. */
export function AssigneeField({ horseId, value, onChange }) {
  const { t } = useTranslation();
  const members = useHorseMembers(horseId).data ?? [];
  if (members.length < 2 && !value) {
    return null;
  }
  const label = t('plan.editor.assignee');
  const options = [
    { value: null, label: t('plan.editor.anyone') },
    ...members.map(({ user }) => ({ value: user.id, label: user.displayName })),
  ];
  return (
    <Field label={label} hint={t(value ? 'plan.editor.assigneeHint' : 'plan.editor.anyoneHint')}>
      <ChipPicker label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
