import sendIcon from '@iconify-icons/mdi/arrow-up';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { FormError } from '../../components/forms/FormError';
import { TextField } from '../../components/forms/TextField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { buildTextRules } from '../../components/forms/validationRules';
import { RoundIconButton } from '../../components/RoundIconButton';
import { Row } from '../../components/Stack';
import { useCreateComment } from '../../data/engagement/hooks';
import fieldLimits from '../../data/fieldLimits.json';

export function CommentForm({ itemId, inputRef, autoFocus, onSubmit }) {
  const { t } = useTranslation();
  const creation = useCreateComment(itemId);
  const { control, getValues, handleSubmit, reset } = useForm({
    defaultValues: { text: '' },
    mode: 'onChange',
  });
  const { field, fieldState } = useController({
    control,
    name: 'text',
    rules: buildTextRules(t, fieldLimits.CommentCreate.text),
  });
  const hasText = field.value.trim() !== '';
  useDiscardGuard(hasText && !creation.isPending);

  const handleSend = handleSubmit(({ text }) => {
    // The failed request may have been stored, so the same text is retried under the same id.
    const isRetry = creation.isError && creation.variables.text === text;
    onSubmit();
    creation.mutate(isRetry ? creation.variables : { id: createUuid(), text }, {
      // What was typed during the request stays in the field.
      onSuccess: () => reset({ text: getValues('text').replace(text, '').trimStart() }),
    });
  });

  return (
    <>
      <FormError error={creation.error} />
      <Row gap="sm" align="flex-end">
        <TextField
          ref={inputRef}
          label={t('feed.comments.write')}
          isLabelHidden
          placeholder={t('feed.comments.write')}
          multiline
          autoFocus={autoFocus}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          style={styles.field}
          inputStyle={styles.input}
        />
        <RoundIconButton
          icon={sendIcon}
          variant="accent"
          label={t('feed.comments.send')}
          isDisabled={!hasText || creation.isPending}
          onPress={() => handleSend()}
          style={styles.sendButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { minHeight: 50, maxHeight: 116, lineHeight: 22 },
  sendButton: { width: 52, height: 52 },
});
