import { useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { findSectionAtOffset } from '../../utils/browse/menu';

const SCROLL_ANIMATION_MS = 700;

/**
 * Links a menu's scroll position with its top bar and section bar. `rows` is the result of buildMenuRows. The cover
 * photo is hidden from `coverOffset`, and at `menuOffset` the first row is directly below the pinned bars.
 */
export function useMenuScroll({ listRef, rows, coverOffset, menuOffset }) {
  const isMotionReduced = useReducedMotion();
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const [isSectionBarPinned, setIsSectionBarPinned] = useState(false);
  const [sectionId, setSectionId] = useState();
  const animationEndTime = useRef(0);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const offset = contentOffset.y;
    setIsCoverHidden(offset >= coverOffset);
    setIsSectionBarPinned(offset >= menuOffset);
    // A chosen section stays selected while the list scrolls past the others.
    if (Date.now() < animationEndTime.current) return;
    const isAtEnd = offset > 0 && Math.ceil(offset + layoutMeasurement.height) >= contentSize.height;
    setSectionId(findSectionAtOffset(rows, isAtEnd ? Infinity : Math.ceil(offset - menuOffset))?.id);
  }

  function scrollToSection(newSectionId) {
    const { offset } = rows.find((row) => row.id === newSectionId);
    animationEndTime.current = Date.now() + SCROLL_ANIMATION_MS;
    setSectionId(newSectionId);
    listRef.current.scrollToOffset({ offset: menuOffset + offset, animated: !isMotionReduced });
  }

  return {
    isCoverHidden,
    isSectionBarPinned,
    sectionId: sectionId ?? rows[0]?.id,
    handleScroll,
    scrollToSection,
  };
}
