import shareIcon from '@iconify-icons/mdi/export-variant';
import exportIcon from '@iconify-icons/mdi/file-export-outline';
import gaitIcon from '@iconify-icons/mdi/horseshoe';
import editIcon from '@iconify-icons/mdi/pencil-outline';
import deleteIcon from '@iconify-icons/mdi/trash-can-outline';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../components/overlays/ConfirmationDialog';
import { MenuButton } from '../../components/overlays/MenuButton';
import { useToast } from '../../components/overlays/Toast';
import { RoundIconButton } from '../../components/RoundIconButton';
import { formatSessionTitle } from '../../components/sessions/formatSessionTitle';
import { hasRoutePreview } from '../../components/sessions/RoutePreview';
import { VISIBILITY_ICONS } from '../../components/sessions/sessionIcons';
import { Row } from '../../components/Stack';
import { useSessionActions } from '../../data/sessions/hooks';
import { useGpxExport } from './useGpxExport';
import { VisibilitySheet } from './VisibilitySheet';

export function AuthorMenu({ session, onShowSections }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showToast, showErrorToast } = useToast();
  const { deleteSession } = useSessionActions();
  const exportRide = useGpxExport(session);
  const [isVisibilityOpen, setIsVisibilityOpen] = useState(false);

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('sessions.delete.title'),
      message: t('sessions.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteSession(session);
      showToast(t('sessions.delete.done'));
      navigation.goBack();
    } catch (error) {
      showErrorToast(error);
    }
  }

  const actions = [
    {
      label: t('common.edit'),
      description: t('sessions.edit.description'),
      icon: editIcon,
      onPress: () => navigation.navigate('SessionEdit', { sessionId: session.id }),
    },
    session.sections.length > 0 && {
      label: t('sessions.correction.action'),
      description: t('sessions.correction.description'),
      icon: gaitIcon,
      onPress: onShowSections,
    },
    {
      label: t('sessions.visibility.change'),
      description: t(`sessions.visibility.${session.visibility}.name`),
      icon: VISIBILITY_ICONS[session.visibility],
      onPress: () => setIsVisibilityOpen(true),
    },
    hasRoutePreview(session) && {
      label: t('gpx.export.action'),
      description: t('gpx.export.description'),
      icon: exportIcon,
      onPress: exportRide,
    },
    {
      label: t('sessions.delete.action'),
      icon: deleteIcon,
      isDestructive: true,
      onPress: handleDelete,
    },
  ];

  return (
    <Row gap="sm">
      <RoundIconButton
        icon={shareIcon}
        variant="overlay"
        label={t('shareCard.title')}
        onPress={() => navigation.navigate('ShareCard', { sessionId: session.id })}
      />
      <MenuButton variant="overlay" title={formatSessionTitle(t, session)} actions={actions} />
      {isVisibilityOpen ? (
        <VisibilitySheet session={session} onClose={() => setIsVisibilityOpen(false)} />
      ) : null}
    </Row>
  );
}
