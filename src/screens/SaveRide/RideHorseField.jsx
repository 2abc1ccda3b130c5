import horseIcon from '@iconify-icons/mdi/horse-variant';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Field } from '../../components/forms/Field';
import { HorsePicker } from '../../components/horses/HorsePicker';
import { RowsSkeleton } from '../../components/LoadingSkeleton';
import { QueryBoundary } from '../../components/QueryBoundary';

export function RideHorseField({ horsesQuery, value, onChange }) {
  const { t } = useTranslation();
  return (
    <Field label={t('horses.horse')}>
      <QueryBoundary query={horsesQuery} skeleton={<RowsSkeleton rowCount={1} />}>
        {horses =>
          horses.length > 0 ? (
            <HorsePicker horses={horses} value={value} onChange={onChange} />
          ) : (
            <Banner tone="accent" icon={horseIcon} message={t('sessions.saveRide.noHorse')} />
          )
        }
      </QueryBoundary>
    </Field>
  );
}
