import stableIcon from '@iconify-icons/mdi/barn';
import eventIcon from '@iconify-icons/mdi/calendar-star';
import treatIcon from '@iconify-icons/mdi/carrot';
import challengeIcon from '@iconify-icons/mdi/trophy-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TagPrompt } from '../../components/challenges/TagPrompt';
import { ChipRow } from '../../components/ChipPicker';
import { ChoiceChip } from '../../components/ChoiceChip';
import { LiveRidesStrip } from '../../components/live/LiveRidesStrip';
import { SyncStatusBanner } from '../../components/sync/SyncStatusBanner';

const SHORTCUT_ICONS = {
  Stable: stableIcon,
  Challenges: challengeIcon,
  Events: eventIcon,
  TreatCaches: treatIcon,
};

export function FeedListHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ChipRow>
        {Object.entries(SHORTCUT_ICONS).map(([routeName, icon]) => (
          <ChoiceChip
            key={routeName}
            icon={icon}
            label={t(`feed.shortcuts.${routeName}`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ChipRow>
      <SyncStatusBanner />
      <LiveRidesStrip />
      <TagPrompt isInitiallyCollapsed />
    </>
  );
}
