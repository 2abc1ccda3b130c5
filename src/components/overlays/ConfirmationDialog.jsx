import { useCallback, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, ThemeProvider, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Backdrop } from './Backdrop';
import { useOverlayStore } from './overlayStore';

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Backdrop onDismiss={() => onAnswer(false)} />
      <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="secondaryText" style={styles.message}>
            {message}
          </AppText>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="muted"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
        </ScrollView>
      </View>
    </View>
  );
}

/**
 * Returns `requestConfirmation({title, message, confirmLabel, cancelLabel?, isDestructive?})`,
 * which resolves to whether the user confirmed.
 */
export function useConfirmation() {
  const id = useId();
  const { showLayer, removeLayer } = useOverlayStore().getState();
  const { scheme } = useTheme();
  return useCallback(
    options =>
      new Promise(resolve => {
        function handleAnswer(isConfirmed) {
          removeLayer(id);
          resolve(isConfirmed);
        }
        const element = (
          <ThemeProvider scheme={scheme}>
            <ConfirmationDialog {...options} onAnswer={handleAnswer} />
          </ThemeProvider>
        );
        showLayer({ id, element });
      }),
    [id, removeLayer, scheme, showLayer],
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: 32,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xxl },
  message: { marginBottom: spacing.md },
}));
