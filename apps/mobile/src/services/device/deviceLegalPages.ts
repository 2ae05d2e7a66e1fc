import { Linking } from 'react-native';

import type { LegalPages } from '../legalPages';

export function createDeviceLegalPages(termsUrl = '', privacyUrl = ''): LegalPages {
  return {
    pages: [
      { title: 'Terms of Use', url: termsUrl.trim() },
      { title: 'Privacy Policy', url: privacyUrl.trim() },
    ].filter(({ url }) => url !== ''),
    openPage: ({ url }) => Linking.openURL(url),
  };
}
