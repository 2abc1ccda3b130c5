import menuIcon from '@iconify-icons/mdi/dots-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from './ActionSheet';
import { RoundIconButton } from '../RoundIconButton';

/** Opens an `ActionSheet`, and is absent without actions. Other props go to the button. */
export function MenuButton({ title, actions, ...props }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) {
    return null;
  }
  return (
    <>
      <RoundIconButton
        icon={menuIcon}
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen ? (
        <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  );
}
