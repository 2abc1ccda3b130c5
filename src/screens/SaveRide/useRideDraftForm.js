import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useSessionDefaults } from '../../data/sessions/hooks';
import { useUserRuntime } from '../../runtime/contexts';

/** A form that writes each change to the recorder's journal, so leaving or a kill loses nothing. */
export function useRideDraftForm(setup) {
  const { recorder } = useUserRuntime();
  const defaults = useSessionDefaults();
  const form = useForm({
    defaultValues: {
      horseId: setup.horseId ?? defaults.horseId,
      visibility: setup.visibility ?? defaults.visibility,
      companions: setup.companions ?? [],
      notes: setup.notes ?? '',
      photos: setup.photos ?? [],
      sectionCorrections: setup.sectionCorrections ?? [],
    },
  });
  const { watch } = form;

  useEffect(() => {
    const subscription = watch((values, { name }) => {
      if (name) {
        recorder.updateSetup({ [name]: values[name] });
      }
    });
    return () => subscription.unsubscribe();
  }, [recorder, watch]);

  return form;
}
