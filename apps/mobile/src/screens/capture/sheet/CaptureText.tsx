import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import type { Capture } from '../../../domain/records';
import { spacing } from '../../../theme';
import type { CaptureActions } from '../useCaptureActions';

interface CaptureTextProps {
  capture: Capture;
  actions: CaptureActions;
}

/** The capture as it was written. Discarding a saved capture leaves its items. */
export function CaptureText({ capture, actions }: CaptureTextProps): ReactElement {
  const isSaved = capture.state === 'sorted';
  return (
    <Section title={capture.source === 'voice' ? 'What you said' : 'What you wrote'}>
      <Card style={styles.card}>
        <Text selectable variant="bodySmall">
          {capture.rawText}
        </Text>
        <View style={styles.buttons}>
          {!isSaved && (
            <Button
              isCompact
              label="Edit the text"
              icon={Pencil}
              variant="link"
              onPress={() => actions.editCapture(capture.id)}
            />
          )}
          <Button
            isCompact
            label={isSaved ? 'Discard the text' : 'Discard'}
            icon={Trash}
            variant="link"
            onPress={() => actions.discardCapture(capture.id)}
          />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
