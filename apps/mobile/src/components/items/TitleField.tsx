import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_TITLE_LENGTH, normalizeLine } from '../../domain/itemFields';
import { type TextDraftOptions, useTextDraft } from '../../hooks/useTextDraft';
import { spacing } from '../../theme';
import { FieldError } from '../forms/FieldError';
import { InlineInput } from '../forms/InlineInput';

const MAX_LARGE_TITLE_LENGTH = 70;

/** An item's title, edited in place. An emptied title is not saved: the last one returns on blur. */
export function TitleField(props: TextDraftOptions): ReactElement {
  const draft = useTextDraft(props, (text) => normalizeLine(text) || null);
  return (
    <View>
      <InlineInput
        label="Title"
        placeholder="Title"
        variant={draft.value.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        paddingVertical={spacing.xs + spacing.xxs}
        maxLength={MAX_TITLE_LENGTH}
        {...draft}
      />
      {draft.value.trim() === '' && <FieldError message="An item needs a title." />}
    </View>
  );
}
