import barnIcon from '@iconify-icons/mdi/barn';
import calendarIcon from '@iconify-icons/mdi/calendar-range-outline';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { OrganizerRow } from '../../components/events/OrganizerRow';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Column } from '../../components/Stack';
import { useFormatters } from '../../i18n/useFormatters';

export function AboutSection({ challenge: { description, startDate, endDate, clubs, organizer } }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  return (
    <>
      <SectionTitle title={t('challenges.about.title')} />
      <Card>
        {description ? <AppText selectable>{description}</AppText> : null}
        <Column>
          <ListRow
            icon={calendarIcon}
            title={`${formatShortDate(startDate)} – ${formatShortDate(endDate)}`}
            subtitle={t('challenges.about.rule')}
          />
          <ListRow
            icon={barnIcon}
            title={t('challenges.about.clubCount', { count: clubs.length })}
            subtitle={clubs.map(club => club.name).join(', ')}
          />
          <OrganizerRow organizer={organizer} />
        </Column>
      </Card>
    </>
  );
}
