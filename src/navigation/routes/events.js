import { EventDetailScreen } from '../../screens/EventDetail/EventDetailScreen';
import { EventFormScreen } from '../../screens/EventForm/EventFormScreen';
import { EventsScreen } from '../../screens/Events/EventsScreen';

export const eventRoutes = [
  { name: 'Events', component: EventsScreen, path: 'events', hasTabBar: true },
  { name: 'EventDetail', component: EventDetailScreen, path: 'events/:eventId' },
  { name: 'EventForm', component: EventFormScreen, isForm: true },
];
