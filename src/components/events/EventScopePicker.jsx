import { useTranslation } from 'react-i18next';

import { useMe } from '../../data/me/hooks';
import { ChipPicker } from '../ChipPicker';
import { EmptyState } from '../EmptyState';
import { EVENT_ICONS } from './eventIcons';

const SCOPES = ['upcoming', 'stable', 'own', 'past'];

export function EventScopePicker(props) {
  const { t } = useTranslation();
  const { stable } = useMe().data;
  const options = SCOPES.filter(scope => scope !== 'stable' || stable).map(value => ({
    value,
    label: t(`events.scopes.${value}.label`),
  }));
  return <ChipPicker label={t('events.filter')} options={options} {...props} />;
}

export function NoEventsState({ scope, action }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={EVENT_ICONS.other}
      title={t(`events.scopes.${scope}.emptyTitle`)}
      message={t(`events.scopes.${scope}.emptyMessage`)}
      action={action}
    />
  );
}
