import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GaitBar } from '../../components/GaitBar';
import { hasVisibleData, QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { GaitLegend } from '../../components/sessions/GaitLegend';
import { SessionFigures } from '../../components/sessions/SessionFigures';
import { useSession } from '../../data/sessions/hooks';
import { createThemedStyles } from '../../theme';
import { SessionMap } from './SessionMap';
import { useSessionRoute } from './useSessionRoute';

const MAP_PADDING = { top: 40, right: 32, bottom: 40, left: 32 };

function InteractiveMap({ session }) {
  const styles = useStyles();
  const { routePointLists } = useSessionRoute(session);
  return (
    <View style={styles.map}>
      {routePointLists.length > 0 ? (
        <SessionMap
          pointLists={routePointLists}
          gaitRuns={session.gaitRuns}
          padding={MAP_PADDING}
          isInteractive
        />
      ) : null}
    </View>
  );
}

export function SessionMapScreen({ route }) {
  const { t } = useTranslation();
  const query = useSession(route.params.sessionId);
  return (
    <Screen
      layout="fill"
      header={<ScreenHeader title={t('sessions.detail.mapTitle')} />}
      footer={
        hasVisibleData(query) ? (
          <>
            <SessionFigures session={query.data} />
            <GaitBar gaitRuns={query.data.gaitRuns} />
            <GaitLegend gaitRuns={query.data.gaitRuns} />
          </>
        ) : null
      }
    >
      <QueryBoundary query={query}>{session => <InteractiveMap session={session} />}</QueryBoundary>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  map: {
    flex: 1,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
}));
