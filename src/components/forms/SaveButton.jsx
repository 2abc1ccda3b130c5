import { useState } from 'react';

import { Button } from '../Button';
import { FormError } from './FormError';

/** Is busy while `onSave` writes to the phone's storage, and shows the error if it rejects. */
export function SaveButton({ onSave, ...props }) {
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState(null);

  async function handlePress() {
    setError(null);
    setIsSaving(true);
    await onSave().catch(setError);
    setIsSaving(false);
  }

  return (
    <>
      <FormError error={error} />
      <Button isBusy={isSaving} onPress={handlePress} {...props} />
    </>
  );
}
