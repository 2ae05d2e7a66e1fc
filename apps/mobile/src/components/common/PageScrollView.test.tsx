import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { pressControl, renderApp } from '../../../testing/renderApp';
import { spacing } from '../../theme';

const PAGE_HEIGHT = 400;
const ERROR_HEIGHT = 20;

/** Lays out a field's error at `errorTop` of the content, after a scroll event at `offsetY`. */
async function layOutError({ errorTop, offsetY }) {
  await renderApp({ isFirstLaunch: true });
  await pressControl('Start');
  await pressControl(/Custom/, 'radio');
  await pressControl('Save');
  jest.spyOn(ScrollView.prototype, 'getNativeScrollRef').mockReturnValue({
    measureInWindow: (onMeasured) => onMeasured(0, 60, 320, PAGE_HEIGHT),
  });
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_content, onMeasured) => onMeasured(0, errorTop, 280, ERROR_HEIGHT));
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  const error = screen.getByRole('alert');
  fireEvent.scroll(error, { nativeEvent: { contentOffset: { y: offsetY } } });
  fireEvent(error, 'layout');
  return scrollTo;
}

test.each([0, 150])(
  'scrolls a hidden error to the bottom edge after a scroll event at offset %i',
  async (offsetY) => {
    const scrollTo = await layOutError({ errorTop: 700, offsetY });

    expect(scrollTo).toHaveBeenCalledWith({ y: 700 + ERROR_HEIGHT + spacing.md - PAGE_HEIGHT });
  },
);

test('does not scroll to an error that is in view', async () => {
  const scrollTo = await layOutError({ errorTop: 700, offsetY: 500 });

  expect(scrollTo).not.toHaveBeenCalled();
});
