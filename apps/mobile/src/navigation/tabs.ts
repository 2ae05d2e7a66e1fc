import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';

import type { TabRoutes } from './routes';
import type { IconSource } from '../components/common/Icon';

export const TAB_ICONS: Record<keyof TabRoutes, IconSource> = {
  Capture: Mic,
  Pick: Sparkles,
  Today: CalendarCheck,
  Plan: Sunrise,
  Items: ListChecks,
};

export interface TabEntry {
  name: string;
  icon: IconSource;
  isSelected: boolean;
  onPress: () => void;
}

export function getTabEntries({ state, navigation }: BottomTabBarProps): TabEntry[] {
  return state.routes.map(({ key, name }, index) => ({
    name,
    icon: TAB_ICONS[name as keyof TabRoutes],
    isSelected: index === state.index,
    onPress() {
      // A list that is already shown scrolls to its top on this event.
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      navigation.navigate(name);
    },
  }));
}
