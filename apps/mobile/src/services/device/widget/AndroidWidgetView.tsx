/** The library calls these components as plain functions, so they cannot use hooks. */
import type { ReactElement } from 'react';
import {
  type ColorProp,
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';

import { drawGradient, drawIcon, drawRing } from './drawings';
import { WIDGET_FONTS } from './nativeNames';
import { PICK_LINK } from '../../../domain/links';
import type { WidgetContent } from '../../../domain/widget/content';
import { brandColors, type Colors } from '../../../theme/colors';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { textVariants } from '../../../theme/typography';

const MIN_MEDIUM_WIDTH = 240;
const RING_SIZE = 64;
const DISC_ICON_SIZE = 28;
const MAX_FONT_SCALE = 1.3;
const FILL = { width: 'match_parent', height: 'match_parent' } as const;
const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;
const RING_BOX = { width: RING_SIZE, height: RING_SIZE, marginLeft: spacing.md };

interface AndroidWidgetViewProps {
  content: WidgetContent;
  /** In dp. The launcher's grid decides both, and the user can resize the widget. */
  width: number;
  height: number;
  fontScale: number;
  colors: Colors;
}

interface WidgetTextProps {
  text: string;
  variant: 'heading' | 'rowTitle' | 'caption';
  color: string;
  fontScale: number;
  maxLines: number;
}

function WidgetText({ text, variant, color, fontScale, maxLines }: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        color: color as ColorProp,
        fontFamily: variant === 'caption' ? WIDGET_FONTS.medium : WIDGET_FONTS.semibold,
        fontSize: textVariants[variant].fontSize * fontScale,
        lineHeight: textVariants[variant].lineHeight * fontScale,
      }}
    />
  );
}

function MinutesRing({ minutes, fraction }: NonNullable<WidgetContent['ring']>): ReactElement {
  return (
    <OverlapWidget style={RING_BOX}>
      <SvgWidget svg={drawRing(RING_SIZE, fraction)} style={FILL} />
      <FlexWidget style={{ ...FILL, ...CENTERED }}>
        <WidgetText
          text={String(minutes)}
          variant="heading"
          color={brandColors.onGradient}
          fontScale={1}
          maxLines={1}
        />
      </FlexWidget>
    </OverlapWidget>
  );
}

function hasGradient({ kind }: WidgetContent): boolean {
  return kind !== 'deadline';
}

/** Stands where a Pick has its ring. */
function KindDisc({ content, colors }: AndroidWidgetViewProps): ReactElement {
  const [background, foreground] = hasGradient(content)
    ? [colors.gradientTrack, colors.onGradient]
    : [colors.dangerTint, colors.danger];
  return (
    <FlexWidget
      style={{
        ...RING_BOX,
        ...CENTERED,
        borderRadius: RING_SIZE / 2,
        backgroundColor: background as ColorProp,
      }}
    >
      <SvgWidget
        svg={drawIcon(content.kind, foreground)}
        style={{ width: DISC_ICON_SIZE, height: DISC_ICON_SIZE }}
      />
    </FlexWidget>
  );
}

function TextColumn(props: AndroidWidgetViewProps): ReactElement {
  const { content, width, height, colors } = props;
  const isMedium = width >= MIN_MEDIUM_WIDTH;
  const fontScale = Math.min(props.fontScale, MAX_FONT_SCALE);
  const textColors = hasGradient(content)
    ? { label: colors.onGradient, title: colors.onGradient, detail: colors.onGradientMuted }
    : { label: colors.danger, title: colors.text, detail: colors.muted };

  // The title takes the lines that the label and the detail leave.
  const titleVariant = isMedium ? 'heading' : 'rowTitle';
  const textHeight = (height - 2 * spacing.lg) / fontScale;
  const { lineHeight: titleLineHeight } = textVariants[titleVariant];
  const { lineHeight: captionLineHeight } = textVariants.caption;
  const hasRoomForLongDetail = textHeight >= 2 * titleLineHeight + 3 * captionLineHeight;
  const detailLineCount = hasRoomForLongDetail ? 2 : 1;
  const titleHeight = textHeight - (1 + detailLineCount) * captionLineHeight;

  return (
    <FlexWidget
      style={{
        flex: 1,
        width: 0,
        height: 'match_parent',
        justifyContent: isMedium ? 'center' : 'space-between',
      }}
    >
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
        <SvgWidget
          svg={drawIcon(content.kind, textColors.label)}
          style={{ width: sizes.iconSmall, height: sizes.iconSmall, marginRight: spacing.xs }}
        />
        <WidgetText
          text={content.label}
          variant="caption"
          color={textColors.label}
          fontScale={fontScale}
          maxLines={1}
        />
      </FlexWidget>
      <FlexWidget style={{ marginTop: spacing.xs }}>
        <WidgetText
          text={content.title}
          variant={titleVariant}
          color={textColors.title}
          fontScale={fontScale}
          maxLines={Math.max(1, Math.floor((titleHeight - spacing.xs) / titleLineHeight))}
        />
        <WidgetText
          text={isMedium ? content.detail : content.shortDetail}
          variant="caption"
          color={textColors.detail}
          fontScale={fontScale}
          maxLines={detailLineCount}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

export function AndroidWidgetView(props: AndroidWidgetViewProps): ReactElement {
  const { content, width, height, colors } = props;
  const background = hasGradient(content) ? colors.gradientStart : colors.surface;
  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: PICK_LINK }}
      accessibilityLabel={`${content.label}: ${content.title}. ${content.shortDetail}`}
      style={{ ...FILL, borderRadius: radii.hero, backgroundColor: background as ColorProp }}
    >
      {hasGradient(content) && (
        <SvgWidget svg={drawGradient(width, height, radii.hero)} style={FILL} />
      )}
      <FlexWidget
        style={{ ...FILL, flexDirection: 'row', alignItems: 'center', padding: spacing.lg }}
      >
        <TextColumn {...props} />
        {width >= MIN_MEDIUM_WIDTH &&
          (content.ring ? <MinutesRing {...content.ring} /> : <KindDisc {...props} />)}
      </FlexWidget>
    </OverlapWidget>
  );
}
