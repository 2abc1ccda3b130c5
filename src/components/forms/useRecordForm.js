import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { useDiscardGuard } from './useDiscardGuard';

/**
 * The state of a screen that edits `record`, or creates one when it is undefined. `recordId` stays
 * the same across retries, and `closeForm` leaves without asking about the changes.
 */
export function useRecordForm(record, defaultValues) {
  const navigation = useNavigation();
  const [recordId] = useState(() => record?.id ?? createUuid());
  const form = useForm({ defaultValues });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function closeScreens(screenCount) {
    allowLeaving();
    // A slow request can succeed after the rider has left the form.
    if (navigation.isFocused()) {
      navigation.pop(screenCount);
    }
  }

  return { form, recordId, closeScreens, closeForm: () => closeScreens(1) };
}
