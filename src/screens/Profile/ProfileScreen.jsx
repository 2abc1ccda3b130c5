import settingsIcon from '@iconify-icons/mdi/cog-outline';
import searchIcon from '@iconify-icons/mdi/magnify';
import { useTranslation } from 'react-i18next';

import { RoundIconButton } from '../../components/RoundIconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { OwnProfile } from './OwnProfile';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen
      layout="fill"
      header={
        <ScreenHeader title={t('common.tabs.Profile')} dismissal="none">
          <RoundIconButton
            icon={searchIcon}
            label={t('people.search.title')}
            onPress={() => navigation.navigate('Search')}
          />
          <RoundIconButton
            icon={settingsIcon}
            label={t('people.profile.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </ScreenHeader>
      }
    >
      <OwnProfile />
    </Screen>
  );
}
