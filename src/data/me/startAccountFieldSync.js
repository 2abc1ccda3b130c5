import { hashKey } from '@tanstack/react-query';

import { queryKeys } from '../queryKeys';
import { updateMe } from './endpoints';

/**
 * Sends the phone's `getValue()`, unless it is null, whenever a fetched account has another value
 * in `field`. The account is fetched on start, on reconnecting and in the foreground, which retries
 * a failed request. Returns the function that stops it.
 */
export function startAccountFieldSync({ api, queryClient, field, getValue, invalidatedKeys = [] }) {
  const meHash = hashKey(queryKeys.me);

  function applyValue(value) {
    queryClient.setQueryData(queryKeys.me, me => me && { ...me, [field]: value });
    invalidatedKeys.forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
  }

  function sendValue(account) {
    const value = getValue();
    if (value !== null && account[field] !== value) {
      updateMe(api, { [field]: value }).then(
        () => applyValue(value),
        () => {},
      );
    }
  }

  return queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (query.queryHash === meHash && action?.type === 'success') {
      sendValue(query.state.data);
    }
  });
}

/** The server writes notifications and reminders in the account's language. */
export function startLanguageSync({ api, queryClient, languagePreference }) {
  return startAccountFieldSync({
    api,
    queryClient,
    field: 'language',
    getValue: languagePreference.getLanguage,
    invalidatedKeys: [queryKeys.notifications, queryKeys.reminders],
  });
}
