import { screen } from '@testing-library/react-native';

import { pressControl, typeText } from './renderApp';

const TEXT_BOX_LABEL = 'What’s on your mind?';

export function getTextBox(): ReturnType<typeof screen.getByLabelText> {
  return screen.getByLabelText(TEXT_BOX_LABEL);
}

export function typeDraft(text: string): Promise<void> {
  return typeText(TEXT_BOX_LABEL, text);
}

export async function sortText(text: string): Promise<void> {
  await typeDraft(text);
  await pressControl('Sort');
}
