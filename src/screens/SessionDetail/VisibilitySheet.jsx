import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveButton } from '../../components/forms/SaveButton';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { VisibilityPicker } from '../../components/sessions/VisibilityPicker';
import { useSessionActions } from '../../data/sessions/hooks';

export function VisibilitySheet({ session, onClose }) {
  const { t } = useTranslation();
  const { changeVisibility } = useSessionActions();
  const [visibility, setVisibility] = useState(session.visibility);

  async function handleSave() {
    await changeVisibility(session, visibility);
    onClose();
  }

  return (
    <BottomSheet
      title={t('sessions.visibility.change')}
      onClose={onClose}
      footer={<SaveButton label={t('common.save')} onSave={handleSave} />}
    >
      <VisibilityPicker value={visibility} onChange={setVisibility} />
    </BottomSheet>
  );
}
