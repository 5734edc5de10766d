import { type ReactElement, useRef, useState } from 'react';
import { type HostInstance, KeyboardAvoidingView, View, type ViewProps } from 'react-native';

const FILL = { flex: 1 };

/** Fills its parent, less the part that the keyboard covers. */
export function AboveKeyboard({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const frame = useRef<HostInstance>(null);
  // KeyboardAvoidingView knows only its place in its parent, not the status bar and banners above that.
  const [top, setTop] = useState(0);
  return (
    <View ref={frame} style={FILL} onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={[FILL, style]}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
