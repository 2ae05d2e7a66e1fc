import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReminderPermissionNotice } from './ReminderPermissionNotice';
import { TodayList } from './TodayList';
import { CaptureNotice } from '../../components/captures/CaptureNotice';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { NoticeCard } from '../../components/common/NoticeCard';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { LoadingItems } from '../../components/items/LoadingItems';
import { formatCount } from '../../domain/wording';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import type { TabScreenProps } from '../../navigation/routes';
import { selectIsAwaitingFirstPull } from '../../store/selectors/sync';
import { selectTodayGroups } from '../../store/selectors/today';
import { spacing } from '../../theme';

const NO_DEADLINES_TITLE = 'No deadlines today';

export function TodayScreen({ navigation }: TabScreenProps<'Today'>): ReactElement {
  const now = useNow();
  const dateText = useDateFormats().formatLongDate(now);
  const groups = useAppSelector((state) => selectTodayGroups(state, now));
  const dueCount = groups.overdue.length + groups.today.length;
  const isEmpty = dueCount + groups.soon.length + groups.planned.length === 0;
  const isLoading = useAppSelector(selectIsAwaitingFirstPull);
  const openPick = (): void => navigation.navigate('Pick');

  const header = (
    <TabHeader
      title="Today"
      subtitle={dueCount > 0 ? `${dateText} · ${formatCount(dueCount, 'due', 'due')}` : dateText}
    />
  );
  const notices = (
    <>
      <CaptureNotice />
      <ReminderPermissionNotice />
    </>
  );

  if (isEmpty && isLoading) {
    return (
      <Screen header={header}>
        <LoadingItems />
      </Screen>
    );
  }
  if (isEmpty) {
    return (
      <Screen header={header}>
        {notices}
        <EmptyState
          icon={Sun}
          title={NO_DEADLINES_TITLE}
          message={'Nothing is chasing you.\nHave a spare moment?'}
        >
          <Button label="Pick something" icon={Sparkles} onPress={openPick} />
        </EmptyState>
      </Screen>
    );
  }
  const listHeader = (
    <View style={styles.notices}>
      {notices}
      {dueCount === 0 && (
        <NoticeCard
          icon={Sun}
          title={NO_DEADLINES_TITLE}
          message="Have a spare moment? Pick something."
          onPress={openPick}
        />
      )}
    </View>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <TodayList groups={groups} header={listHeader} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md, paddingTop: spacing.xs },
});
