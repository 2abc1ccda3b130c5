import blockIcon from '@iconify-icons/mdi/account-cancel-outline';
import reportIcon from '@iconify-icons/mdi/flag-outline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockUser } from '../../data/safety/hooks';
import { useUserRuntime } from '../../runtime/contexts';
import { useConfirmation } from '../overlays/ConfirmationDialog';
import { useToast } from '../overlays/Toast';
import { ReportSheet } from './ReportSheet';

/**
 * Returns the `ActionSheet` actions that report an `item`, `comment` or `user` and block its
 * `author`, who may be null. Render `reportSheet` outside the action sheet, which closes first.
 */
export function useSafetyActions({ targetType, targetId, author, onBlock }) {
  const { t } = useTranslation();
  const { userId } = useUserRuntime();
  const { showToast, showErrorToast } = useToast();
  const requestConfirmation = useConfirmation();
  const [isReporting, setIsReporting] = useState(false);
  const name = author?.displayName;
  const blockUser = useBlockUser({
    onSuccess() {
      showToast(t('people.block.done', { name }));
      onBlock?.();
    },
    onError: showErrorToast,
  });

  async function handleBlock() {
    const isConfirmed = await requestConfirmation({
      title: t('people.block.title', { name }),
      message: t('people.block.message'),
      confirmLabel: t('people.block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      blockUser.mutate(author.id);
    }
  }

  const actions = [
    {
      label: t(`people.report.titles.${targetType}`),
      icon: reportIcon,
      onPress: () => setIsReporting(true),
    },
    author && {
      label: t('people.block.action', { name }),
      icon: blockIcon,
      isDestructive: true,
      onPress: handleBlock,
    },
  ];

  return {
    safetyActions: author?.id === userId ? [] : actions.filter(Boolean),
    reportSheet: isReporting ? (
      <ReportSheet
        targetType={targetType}
        targetId={targetId}
        onClose={() => setIsReporting(false)}
      />
    ) : null,
  };
}
