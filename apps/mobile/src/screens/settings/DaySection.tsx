import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scissors from 'lucide-react-native/icons/scissors';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GapSheet } from './GapSheet';
import { ResizeOffer } from './ResizeOffer';
import { ColorDot } from '../../components/common/ColorDot';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { TimePickerDialog } from '../../components/forms/TimePickerDialog';
import { toDayKey, toLocalDate } from '../../domain/calendar';
import { formatCount, formatMinutes } from '../../domain/wording';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectCategories, selectPlaces } from '../../store/selectors/records';
import { selectItemsToResize } from '../../store/selectors/resizing';
import { updateSettings } from '../../store/thunks/settings';
import { spacing } from '../../theme';

const MAX_DOT_COUNT = 5;

export function DaySection(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const formats = useDateFormats();
  const today = toDayKey(useNow());
  const { usualGapMinutes, morningPlanTime } = useAppSelector((state) => state.account.settings);
  const placeCount = useAppSelector(selectPlaces).length;
  const categories = useAppSelector(selectCategories);
  const resizableCount = useAppSelector(selectItemsToResize).length;
  const [openEditor, setOpenEditor] = useState<'gap' | 'planTime' | null>(null);
  const [isResizeOffered, setIsResizeOffered] = useState(false);
  const closeEditor = (): void => setOpenEditor(null);

  function saveGap(minutes: number): void {
    if (minutes !== usualGapMinutes) dispatch(updateSettings({ usualGapMinutes: minutes }));
    if (minutes < usualGapMinutes) setIsResizeOffered(true);
    closeEditor();
  }

  const categoryDots = (
    <View style={styles.dots}>
      {categories.slice(0, MAX_DOT_COUNT).map(({ id, colorHex }) => (
        <ColorDot key={id} colorHex={colorHex} />
      ))}
    </View>
  );
  return (
    <>
      <Section title="Your day">
        {isResizeOffered && <ResizeOffer onClose={() => setIsResizeOffered(false)} />}
        <RowGroup>
          <Row
            icon={Hourglass}
            label="Usual gap"
            value={formatMinutes(usualGapMinutes)}
            onPress={() => setOpenEditor('gap')}
          />
          {resizableCount > 0 && !isResizeOffered && (
            <Row
              icon={Scissors}
              label="Resize long steps"
              value={formatCount(resizableCount, 'item')}
              onPress={() => setIsResizeOffered(true)}
            />
          )}
          <Row
            icon={Sunrise}
            label="Morning plan"
            value={formats.formatTime(toLocalDate(today, morningPlanTime))}
            onPress={() => setOpenEditor('planTime')}
          />
          <Row
            icon={MapPin}
            label="Places"
            value={placeCount > 0 ? String(placeCount) : 'None'}
            onPress={() => navigation.navigate('Places')}
          />
          <Row
            icon={Tag}
            label="Categories"
            accessory={categoryDots}
            onPress={() => navigation.navigate('Categories')}
          />
        </RowGroup>
      </Section>
      {openEditor === 'gap' && (
        <GapSheet minutes={usualGapMinutes} onSave={saveGap} onClose={closeEditor} />
      )}
      {openEditor === 'planTime' && (
        <TimePickerDialog
          title="Plan my day at"
          value={morningPlanTime}
          onChange={(time) => dispatch(updateSettings({ morningPlanTime: time }))}
          onClose={closeEditor}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ dots: { flexDirection: 'row', gap: spacing.xs } });
