import lockIcon from '@iconify-icons/mdi/lock-outline';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SaveButton } from '../../components/forms/SaveButton';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { Icon } from '../../components/Icon';
import { useToast } from '../../components/overlays/Toast';
import { Screen } from '../../components/Screen';
import { formatSessionTitle } from '../../components/sessions/formatSessionTitle';
import { SessionFigures } from '../../components/sessions/SessionFigures';
import { FormCompanions, FormNotesAndPhotos } from '../../components/sessions/SessionFormFields';
import { Column, Row } from '../../components/Stack';
import { useSessionActions } from '../../data/sessions/hooks';
import { findSessionChanges } from './findSessionChanges';

export function SessionEditForm({ header, session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { updateSession } = useSessionActions();
  // A partial session's companions are unknown, and stay so in the form when the detail arrives.
  const [{ notes, photos, companions, isPartial }] = useState(session);
  const initialValues = { notes, photos, companions };
  const { control, formState, handleSubmit } = useForm({ defaultValues: initialValues });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  const handleSave = handleSubmit(async values => {
    const changes = findSessionChanges(initialValues, values);
    if (Object.keys(changes).length > 0) {
      await updateSession(session, changes);
      showToast(t('sessions.edit.saved'));
    }
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen header={header} footer={<SaveButton label={t('common.save')} onSave={handleSave} />}>
      <Card variant="muted">
        <AppText variant="subheading">{formatSessionTitle(t, session)}</AppText>
        <SessionFigures session={session} />
        <Row gap="sm">
          <Icon icon={lockIcon} size={16} color="secondaryText" />
          <Column isFlexible>
            <AppText variant="secondary">{t('sessions.edit.locked')}</AppText>
          </Column>
        </Row>
      </Card>
      <FormNotesAndPhotos control={control} horse={session.horse} />
      {isPartial ? null : <FormCompanions control={control} />}
    </Screen>
  );
}
