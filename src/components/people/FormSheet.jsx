import { Button } from '../Button';
import { FormError } from '../forms/FormError';
import { useDiscardConfirmation } from '../forms/useDiscardGuard';
import { BottomSheet } from '../overlays/BottomSheet';

/** A sheet whose form is sent by `mutation`. It asks before closing while `isDirty`. */
export function FormSheet({ submitLabel, mutation, isDirty, onSubmit, onClose, ...props }) {
  const confirmDiscard = useDiscardConfirmation();

  async function handleClose() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <BottomSheet
      onClose={handleClose}
      footer={
        <>
          <FormError error={mutation.error} />
          <Button label={submitLabel} isBusy={mutation.isPending} onPress={onSubmit} />
        </>
      }
      {...props}
    />
  );
}
