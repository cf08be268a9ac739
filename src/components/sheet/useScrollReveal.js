import { createContext, use, useCallback, useEffect, useRef } from 'react';
import { SPACING } from '../../constants/theme';

export const RevealContext = createContext(null);

/** Returns the ref for a view in a Sheet that must stay in sight while `isRevealed`. */
export function useRevealedRef(isRevealed) {
  const setRevealedView = use(RevealContext);
  const viewRef = useRef(null);
  useEffect(() => {
    if (!isRevealed) return undefined;
    setRevealedView(viewRef.current);
    return () => setRevealedView(null);
  }, [isRevealed, setRevealedView]);
  return viewRef;
}

/** Scrolls the revealed view back into a ScrollView that the keyboard shrank or whose content grew. */
export function useScrollReveal() {
  const scrollViewRef = useRef(null);
  const revealedViewRef = useRef(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  const scrollToRevealedView = useCallback(() => {
    const scrollView = scrollViewRef.current;
    if (!scrollView) return;
    revealedViewRef.current?.measureLayout(scrollView.getInnerViewRef(), (x, y, width, height) => {
      const minOffsetY = y + height + SPACING.sm - viewportRef.current.height;
      if (minOffsetY > viewportRef.current.offsetY) scrollView.scrollTo({ y: minOffsetY });
    });
  }, []);

  const setRevealedView = useCallback(
    (view) => {
      revealedViewRef.current = view;
      if (viewportRef.current.height > 0) scrollToRevealedView();
    },
    [scrollToRevealedView],
  );

  const scrollViewProps = {
    ref: scrollViewRef,
    scrollEventThrottle: 32,
    onContentSizeChange: scrollToRevealedView,
    onScroll({ nativeEvent }) {
      viewportRef.current.offsetY = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      scrollToRevealedView();
    },
  };

  return { scrollViewProps, setRevealedView };
}
