import expandIcon from '@iconify-icons/mdi/arrow-expand';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GaitBar } from '../../components/GaitBar';
import { IconBadge } from '../../components/IconBadge';
import { Landscape } from '../../components/Landscape';
import { Photo } from '../../components/Photo';
import { RoundIconButton } from '../../components/RoundIconButton';
import { formatSessionTitle } from '../../components/sessions/formatSessionTitle';
import { GaitLegend } from '../../components/sessions/GaitLegend';
import { SessionFigures } from '../../components/sessions/SessionFigures';
import { SESSION_TYPE_ICONS } from '../../components/sessions/sessionIcons';
import { Column } from '../../components/Stack';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, useTheme } from '../../theme';
import { HORSE_PALETTES } from '../../theme/landscapePalettes';
import { selectById } from '../../theme/selectById';
import { SessionMap } from './SessionMap';

// Keeps the route clear of the buttons that lie over the map.
const MAP_PADDING = { top: 64, right: 64, bottom: 20, left: 64 };

function RouteCover({ session, pointLists }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.routeCover}>
      <SessionMap pointLists={pointLists} gaitRuns={session.gaitRuns} padding={MAP_PADDING} />
      <RoundIconButton
        icon={expandIcon}
        variant="overlay"
        label={t('sessions.detail.openMap')}
        onPress={() => navigation.navigate('SessionMap', { sessionId: session.id })}
      />
    </View>
  );
}

function ArtworkCover({ session: { id, horse, type } }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.artworkCover}>
      <Landscape
        palette={selectById(HORSE_PALETTES, horse?.id ?? id)}
        groundColor={colors.surface}
      />
      {horse?.photo ? <Photo photo={horse.photo} style={StyleSheet.absoluteFill} /> : null}
      <IconBadge icon={SESSION_TYPE_ICONS[type]} size={56} />
    </View>
  );
}

export function SessionHero({ session, pointLists }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { formatLongDate, formatTime } = useFormatters();
  const dateParts = [
    formatLongDate(session.localDate),
    session.source === 'manual' ? t('sessions.detail.manual') : formatTime(session.startedAt),
    session.isImported && t('sessions.detail.imported'),
  ];

  return (
    <View style={styles.hero}>
      {pointLists.length > 0 ? (
        <RouteCover session={session} pointLists={pointLists} />
      ) : (
        <ArtworkCover session={session} />
      )}
      <Column gap="md" style={styles.summary}>
        <Column>
          <AppText variant="control" color="secondaryText">
            {dateParts.filter(Boolean).join(' · ')}
          </AppText>
          <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
            {formatSessionTitle(t, session)}
          </AppText>
        </Column>
        <SessionFigures session={session} size="hero" />
        {session.gaitRuns.length > 0 ? (
          <>
            <GaitBar gaitRuns={session.gaitRuns} height={12} />
            <GaitLegend gaitRuns={session.gaitRuns} />
          </>
        ) : null}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  hero: {
    marginHorizontal: -spacing.sm,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  routeCover: {
    aspectRatio: 1.3,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.md,
  },
  artworkCover: {
    aspectRatio: 1.6,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
  summary: { padding: spacing.xl, paddingBottom: spacing.xxl },
}));
