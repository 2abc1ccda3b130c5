import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { VISIBILITY_ICONS } from '../../components/sessions/sessionIcons';
import { VisibilityPicker } from '../../components/sessions/VisibilityPicker';

export function VisibilityRow({ value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const handleClose = () => setIsOpen(false);
  return (
    <>
      <ListRow
        icon={VISIBILITY_ICONS[value]}
        title={t('record.setup.visibility')}
        subtitle={t(`sessions.visibility.${value}.name`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <BottomSheet
          title={t('record.setup.visibility')}
          footer={<Button label={t('common.done')} onPress={handleClose} />}
          onClose={handleClose}
        >
          <VisibilityPicker value={value} onChange={onChange} />
        </BottomSheet>
      ) : null}
    </>
  );
}
