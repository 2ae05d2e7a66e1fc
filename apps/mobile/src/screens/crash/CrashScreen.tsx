import { hide as hideSplashScreen } from 'expo-splash-screen';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { createThemedStyles, spacing } from '../../theme';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      onLayout={hideSplashScreen}
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon={LifeBuoy}
        title="Something went wrong"
        message="Your things are safe. Let’s pick up where you were."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.page },
}));
