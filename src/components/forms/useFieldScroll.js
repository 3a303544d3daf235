import { useEffect, useEffectEvent, useRef } from 'react';
import { SPACING } from '../../theme';

/**
 * Scrolls the topmost invalid field into view after each submit. `scrollRef` goes on the scroll
 * view and `contentRef` on the view that holds the fields.
 */
export function useFieldScroll(form) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const { errors, submitCount } = form.formState;

  const measureTop = (node) =>
    new Promise((resolve) => node.measureLayout(contentRef.current, (_left, top) => resolve(top)));

  const scrollToFields = async (names) => {
    const nodes = names.map((name) => form.fieldNodes.get(name)).filter(Boolean);
    if (nodes.length === 0 || !contentRef.current) return;
    const tops = await Promise.all(nodes.map(measureTop));
    scrollRef.current?.scrollTo({ y: Math.max(Math.min(...tops) - SPACING.sm, 0) });
  };

  const scrollToErrors = useEffectEvent(() => scrollToFields(Object.keys(errors)));

  useEffect(() => {
    // One frame later, so that a section which expands for its error has been laid out.
    const frameId = requestAnimationFrame(() => scrollToErrors());
    return () => cancelAnimationFrame(frameId);
  }, [submitCount]);

  return { scrollRef, contentRef, scrollToFields };
}
