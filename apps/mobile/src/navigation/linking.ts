import type { LinkingOptions } from '@react-navigation/native';

import type { RootRoutes } from './routes';
import { URL_SCHEME } from '../domain/links';

/** The deep links on a phone, which are also the addresses on the web. */
export const linking: LinkingOptions<RootRoutes> = {
  prefixes: [`${URL_SCHEME}://`],
  config: {
    // A screen that a link opens has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      GapSetup: 'gap',
      Tabs: {
        screens: { Capture: 'capture', Pick: 'pick', Today: 'today', Plan: 'plan', Items: 'items' },
      },
      ItemDetail: 'items/:itemId',
      Timer: 'timer',
      Settings: 'settings',
      Places: 'settings/places',
      Categories: 'settings/categories',
      Paywall: 'pro',
      SignIn: 'sign-in',
      ResetPassword: 'reset-password',
      LinkEmail: 'add-email',
    },
  },
};

/** Before a session, a screen that a link opens has Welcome to go back to. */
export const welcomeLinking: LinkingOptions<RootRoutes> = {
  ...linking,
  config: { screens: linking.config?.screens ?? {}, initialRouteName: 'Welcome' },
};
