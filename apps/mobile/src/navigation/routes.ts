import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabRoutes = {
  /** `mic: 'armed'` highlights the microphone; `captureId` opens that capture. */
  Capture: { mic?: 'armed'; captureId?: string } | undefined;
  Pick: undefined;
  Today: undefined;
  Plan: undefined;
  Items: undefined;
};

export type PaywallReason = 'sorts' | 'picks' | 'plan';

export type RootRoutes = {
  Welcome: undefined;
  GapSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ItemDetail: { itemId: string };
  Timer: undefined;
  Settings: undefined;
  Places: undefined;
  Categories: undefined;
  Paywall: { reason?: PaywallReason } | undefined;
  SignIn: { email?: string } | undefined;
  ResetPassword: { email?: string } | undefined;
  LinkEmail: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<RootRoutes>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
