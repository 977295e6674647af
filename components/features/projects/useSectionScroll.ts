import { useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import { PROJECT_SECTIONS, type ProjectSection } from '@/src/content/projectSections';

/** A section is active once its top is within this fraction of the viewport's height. */
const ACTIVATION_RATIO = 0.25;

type SectionHeights = Map<ProjectSection, number>;

function getSectionOffset(heights: SectionHeights, section: ProjectSection): number {
  return PROJECT_SECTIONS.slice(0, PROJECT_SECTIONS.indexOf(section)).reduce(
    (offset, precedingSection) => offset + (heights.get(precedingSection) ?? 0),
    0,
  );
}

function findActiveSection(heights: SectionHeights, event: NativeScrollEvent): ProjectSection {
  const { contentOffset, contentSize, layoutMeasurement } = event;
  if (contentOffset.y + layoutMeasurement.height >= contentSize.height - 1) return 'expectedOutput';
  const threshold = contentOffset.y + layoutMeasurement.height * ACTIVATION_RATIO;
  return (
    PROJECT_SECTIONS.findLast((section) => getSectionOffset(heights, section) <= threshold) ??
    'overview'
  );
}

interface SectionScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  activeSection: ProjectSection;
  selectSection: (section: ProjectSection) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleSectionLayout: (section: ProjectSection, height: number) => void;
  /** `y` is relative to `section`. */
  handleBlockLayout: (section: ProjectSection, blockIndex: number, y: number) => void;
}

/** Synchronises the active section with the scroll offset, from the given section and block. */
export function useSectionScroll(
  initialSection: ProjectSection = 'overview',
  initialBlockIndex?: number,
): SectionScroll {
  const [activeSection, setActiveSection] = useState(initialSection);
  const scrollViewRef = useRef<ScrollView>(null);
  const heightsRef = useRef<SectionHeights>(new Map());
  const blockOffsetRef = useRef(initialBlockIndex === undefined ? 0 : null);
  const isInitialScrollPendingRef = useRef(initialSection !== 'overview');
  const shouldSkipScrollEventRef = useRef(false);
  const lastOffsetRef = useRef<number>(undefined);

  const scrollToSection = useCallback((section: ProjectSection, innerOffset = 0) => {
    // The jump may be clamped at the end of the content, which would activate the last section.
    shouldSkipScrollEventRef.current = true;
    const y = getSectionOffset(heightsRef.current, section) + innerOffset;
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }, []);

  // Layout events arrive in no fixed order, so each one checks whether it is the last.
  const applyInitialScroll = useCallback(() => {
    const isMeasured = heightsRef.current.size === PROJECT_SECTIONS.length;
    if (!isInitialScrollPendingRef.current || !isMeasured || blockOffsetRef.current === null)
      return;
    isInitialScrollPendingRef.current = false;
    scrollToSection(initialSection, blockOffsetRef.current);
  }, [initialSection, scrollToSection]);

  return {
    scrollViewRef,
    activeSection,
    selectSection: (section) => {
      setActiveSection(section);
      scrollToSection(section);
    },
    handleScroll: ({ nativeEvent }) => {
      if (heightsRef.current.size < PROJECT_SECTIONS.length) return;
      // iOS reports the offset of a jump twice.
      const hasMoved = nativeEvent.contentOffset.y !== lastOffsetRef.current;
      lastOffsetRef.current = nativeEvent.contentOffset.y;
      if (shouldSkipScrollEventRef.current) shouldSkipScrollEventRef.current = false;
      else if (hasMoved) setActiveSection(findActiveSection(heightsRef.current, nativeEvent));
    },
    handleSectionLayout: useCallback(
      (section, height) => {
        heightsRef.current.set(section, height);
        applyInitialScroll();
      },
      [applyInitialScroll],
    ),
    handleBlockLayout: useCallback(
      (section, blockIndex, y) => {
        if (section !== initialSection || blockIndex !== initialBlockIndex) return;
        blockOffsetRef.current = y;
        applyInitialScroll();
      },
      [applyInitialScroll, initialSection, initialBlockIndex],
    ),
  };
}
