import type { ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';

export function ItemsScreen(): ReactElement {
  return <Screen header={<TabHeader title="Items" subtitle="" />}>{null}</Screen>;
}
