import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField } from '../../components/forms/FormTextField';
import { buildTextRules } from '../../components/forms/validationRules';
import fieldLimits from '../../data/fieldLimits.json';

const { maxLength } = fieldLimits.PostInput.text;
const MIN_COUNTED_LENGTH = maxLength * 0.75;

export function PostTextField({ control }) {
  const { t } = useTranslation();
  const characterCount = [...useWatch({ control, name: 'text' }).trim()].length;

  function validateContent(text, { photos, event }) {
    return Boolean(text.trim() || photos.length > 0 || event) || t('feed.compose.contentRequired');
  }

  return (
    <FormTextField
      control={control}
      name="text"
      rules={{
        validate: { content: validateContent, size: buildTextRules(t, { maxLength }).validate },
      }}
      label={t('feed.compose.text')}
      isLabelHidden
      placeholder={t('feed.compose.placeholder')}
      hint={
        characterCount >= MIN_COUNTED_LENGTH
          ? t('feed.compose.characterCount', { characterCount, maxLength })
          : null
      }
      multiline
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 132 } });
