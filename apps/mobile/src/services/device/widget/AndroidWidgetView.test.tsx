import type { ComponentProps, ReactElement } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { AndroidWidgetView } from './AndroidWidgetView';
import type { WidgetContent } from '../../../domain/widget/content';
import { darkColors, lightColors } from '../../../theme/colors';

const PRIMITIVES = [FlexWidget, OverlapWidget, SvgWidget, TextWidget];

const PICK: WidgetContent = {
  kind: 'pick',
  label: 'Up next',
  title: 'Write the email',
  detail: 'Email landlord · Due today',
  shortDetail: '10 min · Due today',
  ring: { minutes: 10, fraction: 2 / 3 },
};

const DEADLINE: WidgetContent = { ...PICK, kind: 'deadline', label: 'Next deadline', ring: null };

/** Calls components as the library does, without React, and lists the primitives in order. */
function listPrimitives(element: ReactElement): ReactElement[] {
  if (!PRIMITIVES.includes(element.type)) return listPrimitives(element.type(element.props));
  return [element, ...[element.props.children].flat().filter(Boolean).flatMap(listPrimitives)];
}

function renderWidget(overrides: Partial<ComponentProps<typeof AndroidWidgetView>> = {}) {
  const props = { content: PICK, width: 340, height: 170, fontScale: 1, colors: lightColors };
  const elements = listPrimitives(<AndroidWidgetView {...props} {...overrides} />);
  const texts = elements.filter(({ type }) => type === TextWidget).map(({ props }) => props);
  return { root: elements[0].props, texts };
}

test('the medium widget shows the step, its item and the minutes in the ring', () => {
  const { texts } = renderWidget();

  expect(texts.map(({ text }) => text)).toEqual(['Up next', PICK.title, PICK.detail, '10']);
});

test('the small widget has the short detail and no ring', () => {
  const { texts } = renderWidget({ width: 160 });

  expect(texts.map(({ text }) => text)).toEqual(['Up next', PICK.title, PICK.shortDetail]);
});

test('a tap anywhere opens Pick', () => {
  expect(renderWidget().root).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'meantime://pick' },
  });
});

test('a screen reader hears the content, although the widget is drawn as a bitmap', () => {
  expect(renderWidget().root.accessibilityLabel).toBe(
    'Up next: Write the email. 10 min · Due today',
  );
});

test('a deadline is light text on the dark surface in dark mode', () => {
  const { root, texts } = renderWidget({ content: DEADLINE, colors: darkColors });

  expect(root.style.backgroundColor).toBe(darkColors.surface);
  expect(texts[1].style.color).toBe(darkColors.text);
});

test.each([
  [110, 1],
  [110, 2],
  [170, 1],
  [170, 2],
])('the text fits a widget %i dp high at font scale %i', (height, fontScale) => {
  const { texts } = renderWidget({ width: 160, height, fontScale });

  const textHeight = texts.reduce((sum, text) => sum + text.maxLines * text.style.lineHeight, 0);

  expect(textHeight).toBeLessThanOrEqual(height - 32);
});
