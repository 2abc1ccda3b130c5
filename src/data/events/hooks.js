import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { useApiMutation, useApiQuery, usePagedQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { useListedItemOptions } from '../useListedItemOptions';
import {
  cancelEvent,
  createSignup,
  deleteSignup,
  getEvent,
  listEvents,
  listParticipants,
  saveEvent,
} from './endpoints';

// Posts show the event that they link.
const EDIT_KEYS = [queryKeys.events, queryKeys.feed];

/** `scope` is `upcoming`, `stable`, `own` or `past`. The lists stay available offline. */
export function useEvents(scope) {
  return usePagedQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.eventList({ scope }),
    request: (api, cursor) => listEvents(api, { scope, cursor }),
  });
}

export function useEvent(eventId) {
  return useApiQuery({
    ...useListedItemOptions(queryKeys.events, eventId),
    queryKey: queryKeys.event(eventId),
    request: api => getEvent(api, eventId),
    enabled: Boolean(eventId),
  });
}

export function useEventParticipants(eventId) {
  return usePagedQuery({
    queryKey: queryKeys.eventParticipants(eventId),
    request: (api, cursor) => listParticipants(api, eventId, cursor),
  });
}

export const useSaveEvent = options =>
  useApiMutation({ request: saveEvent, invalidatedKeys: EDIT_KEYS, ...options });

export const useCancelEvent = options =>
  useApiMutation({ request: cancelEvent, invalidatedKeys: EDIT_KEYS, ...options });

/** Signs up for an `EventDetail`, or withdraws from one that `isSignedUp`. */
export function useToggleSignup(options) {
  return useApiMutation({
    request: (api, { id, isSignedUp }) => (isSignedUp ? deleteSignup : createSignup)(api, id),
    invalidatedKeys: [queryKeys.events],
    ...options,
  });
}
