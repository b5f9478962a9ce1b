import { useEffect, useRef, type ComponentRef, type RefObject } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/** Scrolls to the end when the keyboard opens. The note is there, and iOS does not reveal a multiline input itself. */
export function useKeyboardScroll(): RefObject<ComponentRef<typeof ScrollView> | null> {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);
  return scrollRef;
}
