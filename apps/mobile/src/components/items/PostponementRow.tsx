import { addDays } from 'date-fns/addDays';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type DayKey, toDayKey, toLocalDate } from '../../domain/calendar';
import { resolveDeadline } from '../../domain/deadlines';
import { getActivePostponement, type Schedule } from '../../domain/schedule';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useNow } from '../../hooks/useNow';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { IconDisc } from '../common/IconDisc';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { DatePickerSheet } from '../forms/DatePickerSheet';

interface PostponementRowProps {
  value: Schedule;
  onChange: (postponedUntil: DayKey | null) => void;
}

/** The "not before" date: from tomorrow to the deadline's day. Absent when there is no such day. */
export function PostponementRow({ value, onChange }: PostponementRowProps): ReactElement | null {
  const styles = useStyles();
  const formats = useDateFormats();
  const now = useNow();
  const [isPicking, setIsPicking] = useState(false);

  const day = getActivePostponement(value, now);
  const deadline = resolveDeadline(value);
  const firstDay = toDayKey(addDays(now, 1));
  const lastDay = deadline ? toDayKey(new Date(deadline.dueAt)) : undefined;
  const hasValidDay = lastDay === undefined || lastDay >= firstDay;
  if (day === null && !hasValidDay) return null;

  const title = day ? `Not before ${formats.formatDate(toLocalDate(day), now)}` : 'Not before…';
  return (
    <View style={styles.row}>
      <Touchable aria-label={title} onPress={() => setIsPicking(true)} style={styles.button}>
        <IconDisc icon={Hourglass} tone={day ? 'link' : 'neutral'} />
        <View style={styles.labels}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="muted">
            {day ? 'Pick won’t offer it until then' : 'Keep it out of Pick for now'}
          </Text>
        </View>
        {day === null && <Icon source={ChevronRight} color="muted" size={sizes.iconInline} />}
      </Touchable>
      {day !== null && (
        <IconButton
          icon={X}
          label="Clear the not-before date"
          variant="plain"
          onPress={() => onChange(null)}
        />
      )}
      {isPicking && (
        <DatePickerSheet
          title="Not before"
          subtitle={deadline ? 'Any day up to its deadline' : undefined}
          value={day ?? undefined}
          firstDay={firstDay}
          lastDay={hasValidDay ? lastDay : undefined}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: { flex: 1 },
}));
