import { Button } from '../Button';
import { FormError } from '../forms/FormError';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

/** The frame of the event and challenge editors. The footer shows the state of `mutation`. */
export function EditorLayout({ title, submitLabel, mutation, onSubmit, children }) {
  return (
    <Screen
      header={<ScreenHeader title={title} dismissal="close" />}
      footer={
        <>
          <FormError error={mutation.error} />
          <Button label={submitLabel} isBusy={mutation.isPending} onPress={onSubmit} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
