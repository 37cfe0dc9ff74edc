// react-native-android-widget calls these components as plain functions, where React Compiler's hooks would throw.
'use no memo';

import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  IconWidget,
  TextWidget,
  type ClickActionProps,
  type FlexWidgetStyle,
  type HexColor,
} from 'react-native-android-widget';

import { LIGHT_COLORS, type ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/spacing';
import { TYPOGRAPHY, type TextVariant } from '@/constants/typography';
import type { WidgetSize } from '@/core/services/widgetStore';
import {
  getUnexpiredFigures,
  type WidgetFigures,
  type WidgetIcon,
  type WidgetItem,
  type WidgetSnapshot,
} from '@/core/widgetSnapshot';

import { WIDGET_ICONS } from './widgetIcons';

function getColor(name: ColorName): HexColor {
  return LIGHT_COLORS[name] as HexColor;
}

function getLinkProps(uri: string, spokenParts: string[]): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri }, accessibilityLabel: spokenParts.join(', ') };
}

const CARD_STYLE: FlexWidgetStyle = {
  width: 'match_parent',
  height: 'match_parent',
  padding: SPACING.md,
  borderRadius: RADIUS.spendCard,
  backgroundColor: getColor('inverse'),
};
const COLUMN_STYLE: FlexWidgetStyle = { flex: 1, width: 0, height: 'match_parent' };

interface LabelProps {
  text: string;
  variant: TextVariant;
  color?: ColorName;
  maxLines?: number;
}

/** The launcher fixes the widget's size, so its text does not follow the system's font scale. */
function Label({ text, variant, color = 'textOnInverseSecondary', maxLines = 1 }: LabelProps): ReactElement {
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  const style = { fontFamily, fontSize, color: getColor(color) };
  return <TextWidget text={text} maxLines={maxLines} truncate="END" allowFontScaling={false} style={style} />;
}

function Glyph({ icon, size }: { icon: WidgetIcon; size: number }): ReactElement {
  const { name, color } = WIDGET_ICONS[icon];
  const character = String.fromCodePoint(Number(Feather.glyphMap[name]));
  return <IconWidget font="Feather" icon={character} size={size} style={{ color: getColor(color) }} />;
}

function SpendColumn({ figures }: { figures: WidgetFigures }): ReactElement {
  const { fontFamily, fontSize, lineHeight } = TYPOGRAPHY.screenTitle;
  return (
    <FlexWidget style={COLUMN_STYLE}>
      <Label text={figures.datedSpendLabel.toUpperCase()} variant="sectionLabel" />
      <TextWidget
        text={figures.spendText}
        maxLines={1}
        allowFontScaling={false}
        style={{
          // Android fits text only to a view of fixed size.
          width: 'match_parent',
          height: lineHeight,
          adjustsFontSizeToFit: true,
          fontFamily,
          fontSize,
          color: getColor('textOnInverse'),
        }}
      />
      <Label text={figures.accountName} variant="caption" />
      <FlexWidget style={{ flex: 1 }} />
      <Label text={figures.needsYouText} variant="chip" color="accentOnInverse" />
      <Label text={figures.updatedText} variant="caption" />
    </FlexWidget>
  );
}

function ItemRow({ item }: { item: WidgetItem }): ReactElement {
  return (
    <FlexWidget
      {...getLinkProps(item.url, [item.title, item.detail])}
      style={{ width: 'match_parent', flexDirection: 'row', flexGap: SPACING.sm, paddingVertical: SPACING.xs }}
    >
      <Glyph icon={item.icon} size={14} />
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <Label text={item.title} variant="secondaryStrong" color="textOnInverse" />
        <Label text={item.detail} variant="caption" maxLines={2} />
      </FlexWidget>
    </FlexWidget>
  );
}

function ItemColumn({ figures }: { figures: WidgetFigures }): ReactElement {
  return (
    <FlexWidget style={{ ...COLUMN_STYLE, justifyContent: 'center' }}>
      {figures.items.length === 0 && <Label text={figures.emptyText} variant="caption" maxLines={4} />}
      {figures.items.map((item, index) => (
        <ItemRow key={index} item={item} />
      ))}
    </FlexWidget>
  );
}

function MessageCard({ message }: { message: WidgetItem }): ReactElement {
  return (
    <FlexWidget {...getLinkProps(message.url, [message.title, message.detail])} style={CARD_STYLE}>
      <Glyph icon={message.icon} size={20} />
      <FlexWidget style={{ flex: 1 }} />
      <Label text={message.title} variant="bodyStrong" color="textOnInverse" maxLines={2} />
      <Label text={message.detail} variant="secondary" maxLines={2} />
    </FlexWidget>
  );
}

interface AndroidWidgetProps {
  snapshot: WidgetSnapshot;
  size: WidgetSize;
  nowMs: number;
}

export function AndroidWidget({ snapshot, size, nowMs }: AndroidWidgetProps): ReactElement {
  const figures = getUnexpiredFigures(snapshot, nowMs);
  if (!figures) return <MessageCard message={snapshot.message} />;

  const { homeUrl, datedSpendLabel, spendText, accountName, needsYouText, updatedText } = figures;
  return (
    <FlexWidget
      {...getLinkProps(homeUrl, [datedSpendLabel, spendText, accountName, needsYouText, updatedText])}
      style={{ ...CARD_STYLE, flexDirection: 'row', flexGap: SPACING.md }}
    >
      <SpendColumn figures={figures} />
      {size === 'medium' && (
        <FlexWidget style={{ width: 1, height: 'match_parent', backgroundColor: getColor('skeletonOnInverse') }} />
      )}
      {size === 'medium' && <ItemColumn figures={figures} />}
    </FlexWidget>
  );
}
