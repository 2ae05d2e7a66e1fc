import AudioLines from 'lucide-react-native/icons/audio-lines';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { NoticeCard } from '../../../components/common/NoticeCard';
import { useFeedback } from '../../../components/feedback/feedbackContext';
import { formatCount } from '../../../domain/wording';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { ERROR_MESSAGES } from '../../../services/apiErrors';
import { selectIsOnline } from '../../../store/selectors/sync';
import type { VoiceState } from '../../../store/slices/voiceSlice';
import { discardRecordings, transcribeRecordings } from '../../../store/thunks/voice';

type Notice = ComponentProps<typeof NoticeCard>;

function describeQueue(voice: VoiceState, isOnline: boolean): Notice {
  const title = `${formatCount(voice.recordingIds.length, 'recording')} waiting`;
  if (!isOnline) {
    return { icon: CloudOff, title, message: 'It turns into text when you’re back online' };
  }
  if (voice.failureCode && !voice.isTranscribing) {
    return { icon: AudioLines, tone: 'warning', title, message: ERROR_MESSAGES[voice.failureCode] };
  }
  return {
    icon: AudioLines,
    title: 'Turning it into text…',
    message: 'Your words will appear in the box above',
  };
}

function describeEmptyResult({ emptyReason }: VoiceState): Notice | null {
  if (emptyReason === null) return null;
  const isSilence = emptyReason === 'silence';
  return {
    icon: MicOff,
    tone: 'warning',
    title: isSilence ? 'We didn’t hear anything' : 'That recording didn’t work',
    message: isSilence
      ? 'Try again, a little closer to the microphone'
      : ERROR_MESSAGES[emptyReason],
  };
}

/** Says what became of the recordings that have not reached the text box. */
export function TranscriptionNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { showDialog } = useFeedback();
  const voice = useAppSelector((state) => state.voice);
  const isOnline = useAppSelector(selectIsOnline);
  const recordingCount = voice.recordingIds.length;
  const notice = recordingCount > 0 ? describeQueue(voice, isOnline) : describeEmptyResult(voice);
  const title = notice?.title;
  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  async function askWhatToDo(): Promise<void> {
    const choice = await showDialog({
      icon: AudioLines,
      title: `${formatCount(recordingCount, 'recording')} waiting`,
      message: 'A recording stays on this device until it has been turned into text.',
      choices: [
        { value: 'retry', label: 'Try again now' },
        { value: 'discard', label: 'Discard', variant: 'secondary' },
      ],
      dismissLabel: 'Keep waiting',
    });
    if (choice === 'retry') await dispatch(transcribeRecordings());
    if (choice === 'discard') await dispatch(discardRecordings());
  }

  const isWaiting = recordingCount > 0 && !(voice.isTranscribing && isOnline);
  return (
    notice && <NoticeCard {...notice} onPress={isWaiting ? () => void askWhatToDo() : undefined} />
  );
}
