import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import type { LegalPage } from '../../services/legalPages';
import { sizes, spacing } from '../../theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useFeedback } from '../feedback/feedbackContext';

/** A centred line of links to the terms and the privacy policy. Absent when the build has neither. */
export function LegalLinks(): ReactElement | null {
  const { legalPages } = useServices();
  const { showToast } = useFeedback();
  if (legalPages.pages.length === 0) return null;

  async function openPage(page: LegalPage): Promise<void> {
    try {
      await legalPages.openPage(page);
    } catch {
      showToast({ icon: TriangleAlert, message: `We couldn’t open ${page.url}` });
    }
  }

  return (
    <View style={styles.line}>
      {legalPages.pages.map((page) => (
        <Touchable
          key={page.title}
          role="link"
          onPress={() => void openPage(page)}
          style={styles.link}
        >
          <Text variant="caption" color="muted" style={styles.label}>
            {page.title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xl },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
