import { Linking } from 'react-native';

import type { LinkingService } from '../services';

export const systemLinking: LinkingService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },

  getInitialUrl: () => Linking.getInitialURL(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', event =>
      listener(event.url),
    );
    return () => subscription.remove();
  },
};
