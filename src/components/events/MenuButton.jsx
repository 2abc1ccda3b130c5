import menuIcon from '@iconify-icons/mdi/dots-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../overlays/ActionSheet';
import { RoundIconButton } from '../RoundIconButton';

/** A header button that opens an `ActionSheet` with the same props. */
export function MenuButton(props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundIconButton
        icon={menuIcon}
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <ActionSheet {...props} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
