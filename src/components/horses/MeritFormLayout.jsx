import deleteIcon from '@iconify-icons/mdi/trash-can-outline';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { FormError } from '../forms/FormError';
import { useConfirmation } from '../overlays/ConfirmationDialog';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

/** The frame of the form for a `kind` of merit, `result` or `assessment`. A new one has no `savedId`. */
export function MeritFormLayout({
  kind,
  savedId,
  saveMutation,
  deleteMutation,
  onSubmit,
  children,
}) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: t(`merits.${kind}.deleteTitle`),
      message: t('merits.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(savedId);
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t(`merits.${kind}.${savedId ? 'title' : 'new'}`)} dismissal="close" />
      }
      footer={
        <>
          <FormError error={saveMutation.error ?? deleteMutation.error} />
          <Button
            label={t('common.save')}
            isBusy={saveMutation.isPending}
            isDisabled={deleteMutation.isPending}
            onPress={onSubmit}
          />
        </>
      }
    >
      {children}
      {savedId ? (
        <Button
          variant="plainDanger"
          size="small"
          icon={deleteIcon}
          label={t(`merits.${kind}.delete`)}
          isBusy={deleteMutation.isPending}
          onPress={handleDelete}
        />
      ) : null}
    </Screen>
  );
}
