import editIcon from '@iconify-icons/mdi/pencil-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { UserAvatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { HorseAvatar } from '../../components/horses/HorseAvatar';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { VISIBILITY_ICONS } from '../../components/sessions/sessionIcons';
import { Row } from '../../components/Stack';
import { createThemedStyles } from '../../theme';

function VisibilityMark({ visibility }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Icon icon={VISIBILITY_ICONS[visibility]} size={16} color="secondaryText" />
      <AppText variant="secondary">{t(`sessions.visibility.${visibility}.name`)}</AppText>
    </Row>
  );
}

function ParticipantRow({ rider, ...props }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={rider.displayName}
      leading={<UserAvatar user={rider} />}
      onPress={() => navigation.push('RiderProfile', { userId: rider.id })}
      {...props}
    />
  );
}

/** The notes, and who took part: the rider, the horse and the companions. */
export function SessionNotesCard({ session, isAuthor }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { horse, notes } = session;
  return (
    <Card padding="rows">
      {notes ? (
        <AppText variant="lead" selectable style={styles.notes}>
          {notes}
        </AppText>
      ) : null}
      <ParticipantRow
        rider={session.rider}
        subtitle={t('sessions.detail.rider')}
        trailing={isAuthor ? <VisibilityMark visibility={session.visibility} /> : undefined}
      />
      {horse ? (
        <ListRow
          title={horse.name}
          subtitle={t('horses.horse')}
          leading={<HorseAvatar horse={horse} />}
          onPress={() => navigation.push('HorseProfile', { horseId: horse.id })}
        />
      ) : null}
      {session.companions.map(companion => (
        <ParticipantRow key={companion.id} rider={companion} subtitle={t('sessions.companions')} />
      ))}
      {isAuthor && !notes ? (
        <ListRow
          icon={editIcon}
          title={t('sessions.detail.addNotes')}
          onPress={() => navigation.navigate('SessionEdit', { sessionId: session.id })}
        />
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  notes: { paddingTop: spacing.md, paddingBottom: spacing.sm },
}));
