import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsLinkSuggestionDue } from '../../store/selectors/sync';
import { linkSuggestionAnswered } from '../../store/slices/accountSlice';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconDisc } from '../common/IconDisc';
import { Text } from '../common/Text';

/** Suggests adding an email once the user has something to lose. Either answer ends it for good. */
export function LinkSuggestion(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isDue = useAppSelector(selectIsLinkSuggestionDue);
  if (!isDue) return null;

  function openLinkEmail(): void {
    dispatch(linkSuggestionAnswered());
    navigation.navigate('LinkEmail');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <IconDisc icon={ShieldCheck} />
        <View style={styles.fill}>
          <Text variant="rowTitle">Keep your things safe</Text>
          <Text variant="caption" color="muted">
            Add an email in case you lose this device.
          </Text>
        </View>
      </View>
      <View style={styles.line}>
        <Button
          label="Not now"
          variant="secondary"
          isCompact
          onPress={() => dispatch(linkSuggestionAnswered())}
          style={styles.fill}
        />
        <Button label="Add email" isCompact onPress={openLinkEmail} style={styles.fill} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
