import type { ReactElement } from 'react';

import { AccountBanner } from './AccountBanner';
import { AccountSection } from './AccountSection';
import { DaySection } from './DaySection';
import { DeleteAccountRow } from './DeleteAccountRow';
import { SyncStatusLine } from './SyncStatusLine';
import { LegalLinks } from '../../components/billing/LegalLinks';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <AccountBanner />
      <DaySection />
      <AccountSection />
      <RowGroup>
        <DeleteAccountRow />
      </RowGroup>
      <SyncStatusLine />
      <LegalLinks />
    </Screen>
  );
}
