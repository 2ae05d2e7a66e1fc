import History from 'lucide-react-native/icons/history';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { Composer } from './Composer';
import { CaptureSheet } from './sheet/CaptureSheet';
import { RecentCapturesSheet } from './sheet/RecentCapturesSheet';
import { useCaptureActions } from './useCaptureActions';
import { MicrophoneArea } from './voice/MicrophoneArea';
import { RecordingPanel } from './voice/RecordingPanel';
import { TranscriptionNotice } from './voice/TranscriptionNotice';
import { useVoiceRecording } from './voice/useVoiceRecording';
import { CaptureNotice } from '../../components/captures/CaptureNotice';
import { IconButton } from '../../components/common/IconButton';
import { pageStyles } from '../../components/common/pageStyles';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { LinkSuggestion } from '../../components/sync/LinkSuggestion';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useScrollEdges } from '../../hooks/useScrollEdges';
import { useAppSelector } from '../../hooks/useStore';
import type { TabScreenProps } from '../../navigation/routes';
import { selectCaptureEntries } from '../../store/selectors/captures';
import { spacing } from '../../theme';

export function CaptureScreen({ navigation, route }: TabScreenProps<'Capture'>): ReactElement {
  const { captureId, mic } = route.params ?? {};
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const hasCaptures = useAppSelector((state) => selectCaptureEntries(state).length > 0);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  // A link can clear `captureId` while an editor is open above the sheet, so the sheet stays mounted.
  const [lastCaptureId, setLastCaptureId] = useState(captureId);
  if (captureId !== undefined && captureId !== lastCaptureId) setLastCaptureId(captureId);
  const edgeProps = useScrollEdges({ hasFooter: true });
  const recording = useVoiceRecording();
  // The keyboard takes the microphone's place.
  useEffect(() => {
    if (mic === 'armed') Keyboard.dismiss();
  }, [mic]);

  function closeSheets(): void {
    setIsHistoryOpen(false);
    navigation.setParams({ captureId: undefined });
  }

  const actions = useCaptureActions({
    openCapture: (id) => navigation.setParams({ captureId: id }),
    closeSheets,
  });

  const headerAction = isKeyboardVisible ? (
    <IconButton icon={KeyboardOff} label="Hide the keyboard" onPress={() => Keyboard.dismiss()} />
  ) : (
    hasCaptures &&
    !recording.isRecording && (
      <IconButton icon={History} label="Recent captures" onPress={() => setIsHistoryOpen(true)} />
    )
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title="Capture"
          subtitle={recording.isRecording ? 'Listening…' : 'Get it all out. We’ll sort it.'}
          action={headerAction}
        />
      }
    >
      <ScrollView
        {...edgeProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageStyles.content, styles.content]}
      >
        {recording.isRecording ? (
          <RecordingPanel levels={recording.levels} elapsedSeconds={recording.elapsedSeconds} />
        ) : (
          <Composer onSort={actions.sortDraft} onSaveUnsorted={actions.saveDraftUnsorted} />
        )}
        {!recording.isRecording && !isKeyboardVisible && (
          <>
            <TranscriptionNotice />
            <CaptureNotice />
            <LinkSuggestion />
          </>
        )}
      </ScrollView>
      {/* Outside the scroll view, which would take over a hold when the finger moves. */}
      {(recording.isRecording || !isKeyboardVisible) && (
        <MicrophoneArea
          recording={recording}
          isArmed={mic === 'armed'}
          onDisarm={() => navigation.setParams({ mic: undefined })}
        />
      )}
      <RecentCapturesSheet isOpen={isHistoryOpen} actions={actions} onClose={closeSheets} />
      {lastCaptureId !== undefined && (
        <CaptureSheet
          captureId={lastCaptureId}
          isOpen={!isHistoryOpen && captureId !== undefined}
          actions={actions}
          onClose={closeSheets}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.sm },
});
