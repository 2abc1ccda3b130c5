import { Linking } from 'react-native';

export const deepLinks = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
