import { Button } from '../Button';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { FormError } from './FormError';

/** A screen whose form is sent by `mutation`. The footer shows its progress and error. */
export function FormScreen({
  title,
  dismissal = 'close',
  submitLabel,
  mutation,
  onSubmit,
  children,
}) {
  return (
    <Screen
      header={<ScreenHeader title={title} dismissal={dismissal} />}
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
