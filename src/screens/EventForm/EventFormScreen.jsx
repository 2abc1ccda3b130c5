import locationIcon from '@iconify-icons/mdi/map-marker-outline';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { EVENT_ICONS } from '../../components/events/eventIcons';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { useRecordForm } from '../../components/forms/useRecordForm';
import { buildTextRules } from '../../components/forms/validationRules';
import { RecordBoundary } from '../../components/RecordBoundary';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { useEvent, useSaveEvent } from '../../data/events/hooks';
import fieldLimits from '../../data/fieldLimits.json';
import { dayjs } from '../../i18n/dates';
import { useAppRuntime } from '../../runtime/contexts';
import { StartField } from './StartField';

const LIMITS = fieldLimits.EventInput;
const DEFAULT_START_HOUR = 18;

function EventForm({ event }) {
  const { t } = useTranslation();
  const { pendingLink, services } = useAppRuntime();
  const savedStartAt = event && Date.parse(event.startAt);
  const tomorrow = dayjs(services.clock.now()).add(1, 'day').startOf('day');
  const { form, recordId, closeForm } = useRecordForm(event, {
    kind: event?.kind ?? 'training',
    title: event?.title ?? '',
    location: event?.location ?? '',
    startAt: savedStartAt ?? tomorrow.hour(DEFAULT_START_HOUR).valueOf(),
    description: event?.description ?? '',
  });
  const { control } = form;
  const { field: kindField } = useController({ control, name: 'kind' });
  const saveEvent = useSaveEvent({
    onSuccess() {
      closeForm();
      if (!event) {
        pendingLink.setState({ url: `hovtakt://events/${recordId}` });
      }
    },
  });

  const handleEventSubmit = form.handleSubmit(values =>
    saveEvent.mutate({
      ...values,
      // Coordinates belong to the location that they were saved with.
      ...(values.location.trim() === event?.location && { lat: event.lat, lng: event.lng }),
      id: recordId,
      startAt: new Date(values.startAt).toISOString(),
    }),
  );

  return (
    <FormScreen
      title={t(event ? 'events.form.editTitle' : 'events.form.newTitle')}
      submitLabel={t(event ? 'common.save' : 'events.create')}
      mutation={saveEvent}
      onSubmit={handleEventSubmit}
    >
      <SegmentedPicker
        label={t('events.form.kind')}
        options={Object.keys(EVENT_ICONS).map(value => ({
          value,
          label: t(`events.kinds.${value}`),
        }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('events.form.name')}
        placeholder={t('events.form.namePlaceholder')}
        rules={buildTextRules(t, { isRequired: true, ...LIMITS.title })}
      />
      <FormTextField
        control={control}
        name="location"
        icon={locationIcon}
        label={t('events.form.location')}
        placeholder={t('events.form.locationPlaceholder')}
        rules={buildTextRules(t, { isRequired: true, ...LIMITS.location })}
      />
      <StartField control={control} savedStartAt={savedStartAt} />
      <FormTextField
        control={control}
        name="description"
        multiline
        label={t('events.form.description')}
        placeholder={t('events.form.descriptionPlaceholder')}
        rules={buildTextRules(t, LIMITS.description)}
      />
      <Banner tone="accent" message={t(event ? 'events.form.editNote' : 'events.form.newNote')} />
    </FormScreen>
  );
}

export function EventFormScreen({ route }) {
  const eventId = route.params?.eventId;
  const eventQuery = useEvent(eventId);
  if (!eventId) {
    return <EventForm />;
  }
  return (
    <RecordBoundary query={eventQuery} dismissal="close">
      {event => <EventForm event={event} />}
    </RecordBoundary>
  );
}
