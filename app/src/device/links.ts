import { Linking } from 'react-native';

import type { Links } from '../services/sharing';

export const links: Links = {
  openInBrowser: (url) => Linking.openURL(url),
  openPhoneSettings: () => Linking.openSettings(),
};
