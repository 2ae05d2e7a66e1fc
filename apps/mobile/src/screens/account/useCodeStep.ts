import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** The address to which a code went, or null before that. Back returns to the first step. */
export function useCodeStep(): [string | null, (email: string | null) => void] {
  const navigation = useNavigation();
  const [codeEmail, setCodeEmail] = useState<string | null>(null);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (codeEmail === null || event.data.action.type !== 'GO_BACK') return;
        event.preventDefault();
        setCodeEmail(null);
      }),
    [navigation, codeEmail],
  );
  return [codeEmail, setCodeEmail];
}
