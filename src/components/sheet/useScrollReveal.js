import { createContext, use, useCallback, useEffect, useRef } from 'react';
import { SPACING } from '../../constants/theme';

export const RevealContext = createContext(null);

/**
 * Returns the ref for a view in a Sheet. The view scrolls into sight whenever `trigger` changes to
 * a truthy value, and stays above the keyboard until `trigger` is falsy.
 */
export function useRevealedRef(trigger) {
  const revealView = use(RevealContext);
  const viewRef = useRef(null);
  useEffect(() => (trigger ? revealView(viewRef.current) : undefined), [trigger, revealView]);
  return viewRef;
}

/** Returns the props for a Sheet's ScrollView, and `revealView` for RevealContext. */
export function useScrollReveal() {
  const scrollViewRef = useRef(null);
  const revealedViewRef = useRef(null);
  const viewportRef = useRef({ offsetY: 0, height: Infinity });

  const scrollToRevealedView = useCallback(({ canScrollUp }) => {
    const scrollView = scrollViewRef.current;
    if (!scrollView) return;
    revealedViewRef.current?.measureLayout(scrollView.getInnerViewRef(), (x, y, width, height) => {
      const viewport = viewportRef.current;
      const minOffsetY = y + height + SPACING.sm - viewport.height;
      if (viewport.offsetY < minOffsetY) scrollView.scrollTo({ y: minOffsetY });
      else if (viewport.offsetY > y && canScrollUp) scrollView.scrollTo({ y });
    });
  }, []);

  const revealView = useCallback(
    (view) => {
      revealedViewRef.current = view;
      scrollToRevealedView({ canScrollUp: true });
      return () => {
        if (revealedViewRef.current === view) revealedViewRef.current = null;
      };
    },
    [scrollToRevealedView],
  );

  // A layout change never scrolls up: the user may have moved on to a field below the focused one.
  const scrollViewProps = {
    ref: scrollViewRef,
    scrollEventThrottle: 32,
    onContentSizeChange: () => scrollToRevealedView({ canScrollUp: false }),
    onScroll({ nativeEvent }) {
      viewportRef.current.offsetY = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      scrollToRevealedView({ canScrollUp: false });
    },
  };

  return { scrollViewProps, revealView };
}
