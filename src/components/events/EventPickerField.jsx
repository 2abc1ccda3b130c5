import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEvents } from '../../data/events/hooks';
import { createThemedStyles } from '../../theme';
import { Button } from '../Button';
import { SelectField } from '../forms/SelectField';
import { BottomSheet } from '../overlays/BottomSheet';
import { SheetList } from '../overlays/SheetList';
import { EVENT_ICONS } from './eventIcons';
import { EventRow } from './EventRow';
import { EventScopePicker, NoEventsState } from './EventScopePicker';

function EventChoices({ onSelect }) {
  const styles = useStyles();
  const [scope, setScope] = useState('upcoming');
  const eventsQuery = useEvents(scope);
  return (
    <>
      <EventScopePicker value={scope} onChange={setScope} />
      <SheetList
        query={eventsQuery}
        emptyState={<NoEventsState scope={scope} />}
        renderItem={event => (
          <EventRow
            key={event.id}
            event={event}
            onPress={() => onSelect(event)}
            style={styles.row}
          />
        )}
      />
    </>
  );
}

/** Chooses the event that a post links. `value` is an `EventSummary` or null. */
export function EventPickerField({ value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(event) {
    setIsOpen(false);
    onChange(event);
  }

  const removeButton = (
    <Button variant="muted" label={t('events.picker.remove')} onPress={() => handleSelect(null)} />
  );
  return (
    <>
      <SelectField
        label={t('events.picker.label')}
        icon={EVENT_ICONS.other}
        text={value?.title}
        placeholder={t('events.picker.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <BottomSheet
          title={t('events.picker.title')}
          footer={value ? removeButton : null}
          onClose={() => setIsOpen(false)}
        >
          <EventChoices onSelect={handleSelect} />
        </BottomSheet>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ row: { paddingVertical: spacing.sm } }));
