import { hashKey } from '@tanstack/react-query';

import { updateMe } from '../data/me/endpoints';
import { queryKeys } from '../data/queryKeys';

/**
 * Sends the phone's time zone whenever a fetched account has another one. The account is fetched
 * on start, on reconnecting and in the foreground, which retries a failed request.
 * Returns the function that stops it.
 */
export function startTimeZoneSync({ services, api, queryClient }) {
  const meHash = hashKey(queryKeys.me);

  function sendTimeZone(account) {
    const timeZone = services.locale.getTimeZone();
    if (account.timeZone !== timeZone) {
      updateMe(api, { timeZone }).then(
        () => queryClient.setQueryData(queryKeys.me, me => me && { ...me, timeZone }),
        () => {},
      );
    }
  }

  return queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (query.queryHash === meHash && action?.type === 'success') {
      sendTimeZone(query.state.data);
    }
  });
}
