import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Layers from 'lucide-react-native/icons/layers';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Target from 'lucide-react-native/icons/target';

import type { Energy, ItemKind } from '../../domain/records';
import type { IconSource } from '../common/Icon';

export const KIND_ICONS: Record<ItemKind, IconSource> = {
  task: CircleCheck,
  project: Layers,
  goal: Target,
  idea: Lightbulb,
};

export const ENERGY_ICONS: Record<Energy, IconSource> = {
  low: BatteryLow,
  medium: BatteryMedium,
  high: BatteryFull,
};
