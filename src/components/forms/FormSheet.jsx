import { Button } from '../Button';
import { BottomSheet } from '../overlays/BottomSheet';
import { FormError } from './FormError';
import { useDiscardConfirmation } from './useDiscardGuard';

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
