import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, ScrollView, TextInput, View, type LayoutChangeEvent } from 'react-native';

const ROOM_UNDER_FIELD = 16;

interface Props {
  className: string;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** Scrolls content that may hold text fields, and keeps the one being typed in above the keyboard. */
export function FieldScroll({ className, ref, children }: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  useImperativeHandle(ref, () => scroll.current as ScrollView, []);

  // Android and browsers do this themselves when the keyboard takes the room.
  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Platform.OS !== 'ios' || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + ROOM_UNDER_FIELD - layout.height);
        if (y > offset.current) scroll.current?.scrollTo({ y });
      },
      // The field is on another screen.
      () => undefined,
    );
  }

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      onLayout={revealField}
      onScroll={({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      className={className}
    >
      <View ref={content} collapsable={false}>
        {children}
      </View>
    </ScrollView>
  );
}
