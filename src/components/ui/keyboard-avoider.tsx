import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewProps } from 'react-native';

/** Fills its parent and shrinks to stay above the keyboard, whatever banners sit above it. */
export function KeyboardAvoider({ style, children }: ViewProps): ReactNode {
  const containerRef = useRef<View>(null);
  const [offsetTop, setOffsetTop] = useState(0);
  function measureOffset(): void {
    containerRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setOffsetTop(pageY));
  }
  return (
    <View ref={containerRef} onLayout={measureOffset} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={offsetTop}
        style={[styles.fill, style]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, pointerEvents: 'box-none' } });
