import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { createRequiredContext } from '../services/createRequiredContext';

const [ScrollToViewContext, useScrollToView] =
  createRequiredContext<(view: View) => void>('ScrollToViewContext');

interface FocusScrollViewProps {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Centers the descendant that has the focus, also when the keyboard or a rotation resizes it. */
export function FocusScrollView({ style, contentStyle, children }: FocusScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);

  const scrollToView = useCallback(
    (view: View) => {
      if (!contentRef.current || viewportHeight === 0) return;
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(top - (viewportHeight - height) / 2, 0) });
      });
    },
    [viewportHeight],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      style={style}
      contentContainerStyle={{ flexGrow: 1 }}
      bounces={false}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

/** Returns a ref for the view that the enclosing FocusScrollView shows while `isFocused`. */
export function useScrollIntoView(isFocused: boolean) {
  const viewRef = useRef<View>(null);
  const scrollToView = useScrollToView();
  useEffect(() => {
    if (isFocused && viewRef.current) scrollToView(viewRef.current);
  }, [isFocused, scrollToView]);
  return viewRef;
}
