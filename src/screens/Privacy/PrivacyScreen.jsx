import partnersIcon from '@iconify-icons/mdi/cloud-lock-outline';
import storedIcon from '@iconify-icons/mdi/database-outline';
import visibilityIcon from '@iconify-icons/mdi/eye-outline';
import retentionIcon from '@iconify-icons/mdi/history';
import locationIcon from '@iconify-icons/mdi/map-marker-radius-outline';
import rightsIcon from '@iconify-icons/mdi/scale-balance';
import shieldIcon from '@iconify-icons/mdi/shield-lock-outline';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Column, Row } from '../../components/Stack';
import { WatermarkCard } from '../../components/WatermarkCard';
import { useServices } from '../../runtime/contexts';

const ICONS_BY_TOPIC = {
  stored: storedIcon,
  location: locationIcon,
  visibility: visibilityIcon,
  partners: partnersIcon,
  retention: retentionIcon,
  rights: rightsIcon,
};

function TopicCard({ topic }) {
  const { t } = useTranslation();
  const { contactEmail } = useServices().config;
  const paragraphs = t(`privacy.policy.topics.${topic}.text`, { contactEmail }).split('\n');
  return (
    <Card>
      <Row gap="md">
        <IconBadge icon={ICONS_BY_TOPIC[topic]} size={40} />
        <Column isFlexible>
          <AppText role="heading" variant="heading">
            {t(`privacy.policy.topics.${topic}.title`)}
          </AppText>
        </Column>
      </Row>
      {paragraphs.map(paragraph => (
        <AppText key={paragraph} selectable>
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

/** Also shown before sign-in, so it must not use the user runtime. */
export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('privacy.policy.title')} />}>
      <WatermarkCard icon={shieldIcon}>
        <AppText variant="title" color="onFill">
          {t('privacy.policy.headline')}
        </AppText>
        <AppText color="onFill">{t('privacy.policy.lead')}</AppText>
      </WatermarkCard>
      {Object.keys(ICONS_BY_TOPIC).map(topic => (
        <TopicCard key={topic} topic={topic} />
      ))}
    </Screen>
  );
}
