import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Modal, Platform } from 'react-native';

import { Toast } from './Toast';
import { typeDraft } from '../../../testing/capture';
import { advanceTime, pressControl, renderApp } from '../../../testing/renderApp';

test('the toast stays above the keyboard', async () => {
  await renderApp();
  await typeDraft('call the dentist');
  const event = { endCoordinates: { screenX: 0, screenY: 315, width: 320, height: 253 } };
  await act(async () => {
    DeviceEventEmitter.emit('keyboardWillShow', event);
    DeviceEventEmitter.emit('keyboardDidShow', event);
  });

  await pressControl('Clear');

  expect(screen.UNSAFE_getByType(Toast).props.clearance).toBe(253);
});

test('Undo goes away after seven seconds', async () => {
  await renderApp();
  await typeDraft('call the dentist');
  await pressControl('Clear');

  await advanceTime(7000);

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

test('Undo stays longer while a screen reader is on', async () => {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValueOnce(true);
  await renderApp();
  await typeDraft('call the dentist');
  await pressControl('Clear');

  await advanceTime(30_000);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('the dialog is a native modal everywhere but on iOS', async () => {
  await renderApp();
  await pressControl('Settings');

  await pressControl('Delete account');

  const shownModals = screen
    .UNSAFE_queryAllByType(Modal)
    .filter(({ props }) => props.visible !== false);
  expect(shownModals).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});
