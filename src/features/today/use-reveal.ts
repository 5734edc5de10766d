import { type RefObject, useMemo, useRef } from 'react';
import type { HostInstance, ScrollViewInstance } from 'react-native';

import { labelKey } from '@/domain/text';
import { space } from '@/ui/theme';

export interface Reveal {
  scrollRef: RefObject<ScrollViewInstance | null>;
  revealNext: (subArea: string) => void;
  onAreaLayout: (areaKey: string, card: HostInstance) => void;
}

function scrollToBottomOf(card: HostInstance, scroll: ScrollViewInstance): void {
  const content = scroll.getInnerViewRef();
  if (!content) return;
  scroll.getNativeScrollRef()?.measureInWindow((_x, windowTop, _width, windowHeight) =>
    card.measureInWindow((_left, top, _cardWidth, height) => {
      if (top + height > windowTop && top + height <= windowTop + windowHeight) return;
      card.measureLayout(content, (_offset, y) =>
        scroll.scrollTo({ y: y + height - windowHeight + space.lg }),
      );
    }),
  );
}

/** A new task ends its area's card, which may be out of view: scrolls there once the card has grown. */
export function useReveal(): Reveal {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const awaited = useRef<string | null>(null);
  return useMemo(
    () => ({
      scrollRef,
      revealNext: (subArea) => {
        awaited.current = labelKey(subArea);
      },
      onAreaLayout: (areaKey, card) => {
        if (areaKey !== awaited.current || !scrollRef.current) return;
        awaited.current = null;
        scrollToBottomOf(card, scrollRef.current);
      },
    }),
    [],
  );
}
