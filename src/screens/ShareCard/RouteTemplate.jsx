import { StyleSheet, View } from 'react-native';

import { ContourBackground } from '../../components/ContourBackground';
import { Column } from '../../components/Stack';
import { ThemeProvider } from '../../theme';
import { CardFigures } from './CardFigures';
import { CardHeader } from './CardHeader';
import { CARD_MARGIN } from './cardLayout';
import { CardRoute } from './CardRoute';
import { CardTitle } from './CardTitle';

export function RouteTemplate({ session, routeLines }) {
  return (
    <ThemeProvider scheme="dark">
      <ContourBackground />
      <CardHeader session={session} />
      <View style={styles.route}>
        <CardRoute lines={routeLines} gaitRuns={session.gaitRuns} />
      </View>
      <Column gap="xxl" style={styles.details}>
        <CardTitle session={session} />
        <CardFigures session={session} />
      </Column>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  route: { flex: 1, justifyContent: 'center' },
  details: { paddingHorizontal: CARD_MARGIN, paddingBottom: 80 },
});
