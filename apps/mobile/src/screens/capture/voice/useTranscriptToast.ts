import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
  useNavigation,
} from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect } from 'react';

import { useFeedback } from '../../../components/feedback/feedbackContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { recordingResultReported } from '../../../store/slices/voiceSlice';

const TOASTS = {
  text: { icon: AudioLines, message: 'Your recording is ready to sort' },
  empty: { icon: MicOff, message: 'We got no words from your recording' },
};

function isCaptureShown(stackState: NavigationState | undefined): boolean {
  const route = stackState?.routes[stackState.index];
  // The tabs have no state of their own until the user leaves the first one.
  return route?.name === 'Tabs' && (getFocusedRouteNameFromRoute(route) ?? 'Capture') === 'Capture';
}

/** Reports a recording's result on every screen but Capture. Call it from the `Tabs` screen. */
export function useTranscriptToast(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const result = useAppSelector((state) => state.voice.unreportedResult);

  useEffect(() => {
    if (result === null) return;
    dispatch(recordingResultReported());
    if (isCaptureShown(navigation.getState())) return;
    showToast({
      ...TOASTS[result],
      action: {
        label: 'Open',
        onPress: () => navigation.navigate('Tabs', { screen: 'Capture' }, { pop: true }),
      },
    });
  }, [dispatch, navigation, result, showToast]);
}
