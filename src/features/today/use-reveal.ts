import { type RefObject, useMemo, useRef } from 'react';
import type { HostInstance, ScrollViewInstance } from 'react-native';

import { labelKey } from '@/domain/text';
import { space } from '@/ui/theme';

/** A card grows in more than one step, as its list measures the new row. */
const FOLLOW_MS = 1000;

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

/** A new task ends its area's card, which may be out of view: scrolls there as the card grows. */
export function useReveal(): Reveal {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const awaited = useRef({ areaKey: '', until: 0 });
  return useMemo(
    () => ({
      scrollRef,
      revealNext: (subArea) => {
        awaited.current = { areaKey: labelKey(subArea), until: performance.now() + FOLLOW_MS };
      },
      onAreaLayout: (areaKey, card) => {
        const wanted = areaKey === awaited.current.areaKey && performance.now() < awaited.current.until;
        if (wanted && scrollRef.current) scrollToBottomOf(card, scrollRef.current);
      },
    }),
    [],
  );
}
