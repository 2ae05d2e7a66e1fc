import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from './TextField';
import { spacing } from '../../theme';
import { IconButton } from '../common/IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      label={label}
      placeholder="Search"
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <View style={styles.clear}>
            <IconButton
              icon={X}
              label="Clear search"
              variant="plain"
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -spacing.md } });
