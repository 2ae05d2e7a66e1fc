import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import { SignOutRow } from './SignOutRow';
import { IconDisc } from '../../components/common/IconDisc';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { useFeedback } from '../../components/feedback/feedbackContext';
import { OptionSheet, type SheetOption } from '../../components/forms/OptionSheet';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Appearance } from '../../services/appearance';
import { selectAllowances } from '../../store/selectors/account';
import { appearanceChosen } from '../../store/slices/preferencesSlice';
import { exportRecords } from '../../store/thunks/exportRecords';

const APPEARANCE_OPTIONS: readonly SheetOption<Appearance>[] = [
  {
    value: 'system',
    label: 'System',
    description: 'Light or dark with your device',
    leading: <IconDisc icon={SunMoon} tone="neutral" />,
  },
  { value: 'light', label: 'Light', leading: <IconDisc icon={Sun} tone="neutral" /> },
  { value: 'dark', label: 'Dark', leading: <IconDisc icon={Moon} tone="neutral" /> },
];

export function AccountSection(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const now = useNow();
  const isPro = useAppSelector((state) => selectAllowances(state, now).isPro);
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const [isChoosingAppearance, setIsChoosingAppearance] = useState(false);
  const [isExporting, setIsExporting] = useState(false);

  async function shareExport(): Promise<void> {
    if (isExporting) return;
    setIsExporting(true);
    try {
      const { isPickHistoryComplete } = await dispatch(exportRecords());
      if (!isPickHistoryComplete) {
        showToast({
          icon: Download,
          message: 'Exported without Picks from before last month. Those need a connection.',
        });
      }
    } catch {
      showToast({
        icon: TriangleAlert,
        message: 'We couldn’t export your things. Check that there’s free space, then try again.',
      });
    } finally {
      setIsExporting(false);
    }
  }

  return (
    <>
      <Section title="Account">
        <RowGroup>
          <Row
            icon={Crown}
            label="Subscription"
            value={isPro ? 'Pro' : 'Free'}
            onPress={() => navigation.navigate('Paywall')}
          />
          <Row
            icon={Moon}
            label="Appearance"
            value={APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label}
            onPress={() => setIsChoosingAppearance(true)}
          />
          <Row
            icon={Download}
            label="Export my things"
            value={isExporting ? 'Exporting…' : undefined}
            onPress={() => void shareExport()}
          />
          <SignOutRow />
        </RowGroup>
      </Section>
      {isChoosingAppearance && (
        <OptionSheet
          title="Appearance"
          subtitle="For this device only"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(chosen) => dispatch(appearanceChosen(chosen))}
          onClose={() => setIsChoosingAppearance(false)}
        />
      )}
    </>
  );
}
