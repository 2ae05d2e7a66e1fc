import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';

import type { IconSource } from '../common/Icon';

const ICONS_BY_NAME = new Map([
  ['home', House],
  ['work', Briefcase],
  ['office', Briefcase],
]);

export function getPlaceIcon(placeName: string): IconSource {
  return ICONS_BY_NAME.get(placeName.toLowerCase()) ?? MapPin;
}
