import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { TextField } from '../../components/forms/TextField';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { useDeleteAccount } from '../../data/privacy/hooks';

export function ConfirmDeletionSheet({ statusToken, onClose }) {
  const { t } = useTranslation();
  const deletion = useDeleteAccount();
  const [text, setText] = useState('');
  const word = t('privacy.deletion.word');

  return (
    <BottomSheet
      title={t('privacy.deletion.confirmTitle')}
      subtitle={t('privacy.deletion.confirmText')}
      onClose={() => deletion.isPending || onClose()}
      footer={
        <>
          <FormError error={deletion.error} />
          <Button
            label={t('privacy.deletion.confirm')}
            variant="danger"
            isBusy={deletion.isPending}
            isDisabled={text.trim().toUpperCase() !== word}
            onPress={() => deletion.mutate(statusToken)}
          />
        </>
      }
    >
      <TextField
        label={t('privacy.deletion.wordLabel', { word })}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
    </BottomSheet>
  );
}
