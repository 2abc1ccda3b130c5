import { createStore } from 'zustand/vanilla';

/**
 * Holds the last `hovtakt://` URL until a navigator opens it, which may be after a sign-in.
 * URLs come from the system, or from `data.url` of a tapped notification.
 */
export function createPendingLink({ deepLinks, localNotifications }) {
  const store = createStore(() => ({ url: null }));
  const setUrl = url => url && store.setState({ url });
  deepLinks.getInitialUrl().then(setUrl);
  deepLinks.subscribe(setUrl);
  localNotifications.onPress(({ data }) => setUrl(data?.url));
  return store;
}
