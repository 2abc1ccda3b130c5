import checkIcon from '@iconify-icons/mdi/check-circle';
import locationIcon from '@iconify-icons/mdi/map-marker-outline';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EVENT_ICONS } from '../../components/events/eventIcons';
import { OrganizerRow } from '../../components/events/OrganizerRow';
import { isEventOpen } from '../../components/events/SignupButton';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/overlays/Toast';
import { SectionTitle } from '../../components/SectionTitle';
import { Column } from '../../components/Stack';
import { WatermarkCard } from '../../components/WatermarkCard';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../runtime/contexts';

const MAP_SEARCH_URL = Platform.OS === 'ios' ? 'maps:?q=' : 'geo:0,0?q=';

function StatusBanner({ event }) {
  const { t } = useTranslation();
  if (event.isCancelled) {
    return <Banner tone="danger" message={t('events.cancelledBanner')} />;
  }
  if (event.isPast) {
    return <Banner tone="accent" message={t('events.pastBanner')} />;
  }
  return event.isSignedUp ? (
    <Banner tone="accent" icon={checkIcon} message={t('events.signedUpBanner')} />
  ) : null;
}

export function EventOverview({ event }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { deepLinks } = useServices();
  const { showToast } = useToast();
  const { formatLongDate, formatNumber, formatTime } = useFormatters();
  const { kind, title, description, startAt, location, organizer, participantCount } = event;

  function handleLocationPress() {
    deepLinks
      .openUrl(MAP_SEARCH_URL + encodeURIComponent(location))
      .catch(() => showToast(t('events.noMapApp'), { isError: true }));
  }

  return (
    <>
      <WatermarkCard icon={EVENT_ICONS[kind]} variant={isEventOpen(event) ? 'accent' : 'inverse'}>
        <Column gap="xs">
          <AppText variant="label" color="onFillSecondary">
            {t(`events.kinds.${kind}`)}
          </AppText>
          <AppText role="heading" variant={isCompact ? 'heading' : 'title'} color="onFill">
            {title}
          </AppText>
        </Column>
        <Column>
          <AppText variant="posterNumber" color="onFill">
            {formatTime(startAt)}
          </AppText>
          <AppText variant="subheading" color="onFill">
            {formatLongDate(startAt)}
          </AppText>
        </Column>
      </WatermarkCard>
      <StatusBanner event={event} />
      <Card padding="rows">
        <ListRow
          icon={locationIcon}
          title={location}
          titleLineCount={0}
          subtitle={t('events.openMap')}
          onPress={handleLocationPress}
        />
        <OrganizerRow organizer={organizer} />
      </Card>
      {description ? (
        <Card>
          <AppText selectable>{description}</AppText>
        </Card>
      ) : null}
      <SectionTitle title={t('events.participants')}>
        <AppText variant="cardNumber">{formatNumber(participantCount)}</AppText>
      </SectionTitle>
    </>
  );
}
