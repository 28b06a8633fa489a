import type { Tone } from '@rumbu/contract/design';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { CORNER, GUTTER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { FormScrollView } from './form-scroll-view';
import type { IconName } from './icon';
import { IconDisc } from './icon-disc';
import { KeyboardAvoider } from './keyboard-avoider';
import { Text } from './text';

const MAX_WIDTH = 420;

export interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Pass false when the content scrolls by itself. */
  isScrollable?: boolean;
  onClose: () => void;
}

/** Open while it is mounted. It is not a native modal, so the lock screen covers it. */
export function Dialog(props: DialogProps): ReactNode {
  const { title, message, icon, tone, isScrollable = true, onClose, children } = props;
  const { card } = usePalette();
  // On iOS, Paper applies `maxWidth` to the content only, and the background would fill a tablet.
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * GUTTER);
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <View role="dialog" aria-modal aria-label={title} style={styles.content}>
      <View style={styles.heading}>
        {icon && <IconDisc icon={icon} tone={tone} size={56} />}
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="muted" align="center">
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
  return (
    <Portal>
      <KeyboardAvoider>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={onClose}
            overlayAccessibilityLabel="Dismiss dialog"
            style={styles.overlay}
            contentContainerStyle={[styles.surface, { width, backgroundColor: card }]}
          >
            {isScrollable ? <FormScrollView>{content}</FormScrollView> : content}
          </Modal>
        </View>
      </KeyboardAvoider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { padding: GUTTER },
  surface: {
    maxHeight: '100%',
    flexShrink: 1,
    alignSelf: 'center',
    borderRadius: CORNER.large,
  },
  content: { flexShrink: 1, padding: SPACE[6], gap: SPACE[3] },
  heading: { alignItems: 'center', gap: SPACE[2], marginBottom: SPACE[1] },
});
