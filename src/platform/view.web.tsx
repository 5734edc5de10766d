import { type CSSProperties, createElement, type ReactElement, type Ref } from 'react';
import {
  Text as FullText,
  View as FullView,
  type HostInstance,
  StyleSheet,
  type TextProps,
  type ViewProps,
} from 'react-native';

import { TEXT_SCALE } from './text-scale.web';

// react-native-web gives every view a dozen hooks for measuring and gestures, which is about half of React's
// work. A view that uses neither is a plain element here. public/index.html has their base styles.

const SAME_IN_DOM = /^(aria-|data-|(role|tabIndex|children)$|on(Click|Focus|Blur|Key(Down|Up))$)/;

const resolveStyle = StyleSheet as unknown as (style: unknown) => [string, CSSProperties | null];

function plainElement(tag: string, baseClass: string, props: ViewProps | TextProps): ReactElement {
  const [classes, inline] = resolveStyle([props.style]);
  const attributes: Record<string, unknown> = {
    className: `${baseClass} ${classes}`,
    style: inline,
    'data-testid': props.testID,
  };
  for (const name in props) if (SAME_IN_DOM.test(name)) attributes[name] = Reflect.get(props, name);
  return createElement(tag, attributes);
}

export function View(props: ViewProps & { ref?: Ref<HostInstance> }): ReactElement {
  if ('ref' in props || props.onLayout || props.onStartShouldSetResponder) return <FullView {...props} />;
  return plainElement(props.role === 'button' ? 'button' : 'div', 'view', props);
}

type WebTextProps = TextProps & { 'aria-level'?: number };

/** Enlarges text as a phone does, within the same limits. */
function enlarged(props: WebTextProps): WebTextProps {
  if (TEXT_SCALE === 1 || props.allowFontScaling === false) return props;
  const scale = Math.min(TEXT_SCALE, props.maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const sizes = { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, sizes] };
}

export function Text(given: WebTextProps): ReactElement {
  const props = enlarged(given);
  if (props.onPress || (props.numberOfLines ?? 1) > 1) return <FullText {...props} />;
  const tag = props.role === 'heading' ? `h${props['aria-level'] ?? 1}` : 'span';
  const classes = `text${props.numberOfLines ? ' one-line' : ''}${props.selectable ? ' selectable' : ''}`;
  return plainElement(tag, classes, props);
}
