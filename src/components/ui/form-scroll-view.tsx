import { subscribeToSubmitEnd } from '@rumbu/contract/react/submit-events';
import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useIsMotionReduced } from '@/hooks/use-is-motion-reduced';

const FIELD_MARGIN = SPACE[3];

const InvalidFieldsContext = createContext<Set<View> | null>(null);

/** The ref for a field's view, which registers it with the enclosing `FormScrollView` while it is invalid. */
export function useInvalidFieldRef(isInvalid: boolean): RefObject<View | null> {
  const invalidFields = use(InvalidFieldsContext);
  const fieldRef = useRef<View>(null);
  useEffect(() => {
    const field = fieldRef.current;
    if (!isInvalid || !field) return;
    invalidFields?.add(field);
    return () => void invalidFields?.delete(field);
  }, [invalidFields, isInvalid]);
  return fieldRef;
}

function measureBounds(view: View): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

/** The scroll offset that shows the topmost of `fields`, or its error when it is taller than the viewport. */
async function calculateScrollOffset(
  fields: View[],
  origin: View,
  viewportHeight: number,
): Promise<number> {
  const [originBounds, ...fieldBounds] = await Promise.all([
    measureBounds(origin),
    ...fields.map(measureBounds),
  ]);
  const { top, bottom } = fieldBounds.reduce((first, next) =>
    next.top < first.top ? next : first,
  );
  return Math.max(top - FIELD_MARGIN, bottom + FIELD_MARGIN - viewportHeight) - originBounds.top;
}

/** A scroll view that shows its first invalid field after each submit. */
export function FormScrollView({
  children,
  ...props
}: Omit<ScrollViewProps, 'onLayout'>): ReactNode {
  const [invalidFields] = useState(() => new Set<View>());
  const scrollViewRef = useRef<ScrollView>(null);
  const originRef = useRef<View>(null);
  const heightRef = useRef(0);
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    async function scrollToFirstError(): Promise<void> {
      if (invalidFields.size === 0 || !originRef.current) return;
      const y = await calculateScrollOffset(
        [...invalidFields],
        originRef.current,
        heightRef.current,
      );
      scrollViewRef.current?.scrollTo({ y: Math.max(y, 0), animated: !isMotionReduced });
    }
    return subscribeToSubmitEnd(() => void scrollToFirstError());
  }, [invalidFields, isMotionReduced]);

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => (heightRef.current = nativeEvent.layout.height)}
    >
      <View ref={originRef} collapsable={false} style={styles.origin} />
      <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ origin: { position: 'absolute', top: 0 } });
