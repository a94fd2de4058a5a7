import {
  useImperativeHandle,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { spacing } from '@/styles/tokens';

export type FormScrollViewHandle = { scrollToTop: () => void };

type Props = {
  header: ReactNode;
  /** The fields and their button, which stay above the keyboard. */
  form: ReactNode;
  children?: ReactNode;
  bottomInset: number;
  ref?: Ref<FormScrollViewHandle>;
};

export function FormScrollView({ header, form, children, bottomInset, ref }: Props): ReactElement {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const layout = useRef({ formTop: 0, formBottom: 0, viewportHeight: 0, maxViewportHeight: 0 });
  useImperativeHandle(ref, () => ({ scrollToTop: () => scrollView.current?.scrollTo({ y: 0 }) }));

  function scrollFormIntoView(): void {
    const { formTop, formBottom, viewportHeight, maxViewportHeight } = layout.current;
    const isKeyboardOpen = viewportHeight > 0 && viewportHeight < maxViewportHeight;
    if (!isKeyboardOpen) return;
    const hiddenHeight = Math.max(0, formBottom + spacing.md - viewportHeight);
    scrollView.current?.scrollTo({ y: Math.min(hiddenHeight, formTop) });
  }

  function handleViewportLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { height } = nativeEvent.layout;
    layout.current.viewportHeight = height;
    layout.current.maxViewportHeight = Math.max(layout.current.maxViewportHeight, height);
    scrollFormIntoView();
  }

  function handleFormLayout({ nativeEvent }: LayoutChangeEvent): void {
    layout.current.formTop = nativeEvent.layout.y;
    layout.current.formBottom = nativeEvent.layout.y + nativeEvent.layout.height;
    scrollFormIntoView();
  }

  return (
    // Android does not resize an edge-to-edge window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <ScrollView
        ref={scrollView}
        testID="form-scroll-view"
        onLayout={handleViewportLayout}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}
      >
        {header}
        <View testID="form" onLayout={handleFormLayout}>
          {form}
        </View>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
