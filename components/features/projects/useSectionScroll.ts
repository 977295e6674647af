import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import { PROJECT_SECTIONS, type ProjectSection } from '@/src/navigation/projectSections';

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
  if (contentOffset.y + layoutMeasurement.height >= contentSize.height - 1) return 'extensions';
  const threshold = contentOffset.y + layoutMeasurement.height * ACTIVATION_RATIO;
  return (
    PROJECT_SECTIONS.findLast((section) => getSectionOffset(heights, section) <= threshold) ??
    'overview'
  );
}

export interface SectionScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  activeSection: ProjectSection;
  selectSection: (section: ProjectSection) => void;
  getSectionTop: (section: ProjectSection) => number;
  scrollToOffset: (y: number) => void;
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
  const pendingSectionRef = useRef<ProjectSection | null>(
    initialSection === 'overview' ? null : initialSection,
  );
  const shouldSkipScrollEventRef = useRef(false);
  const lastOffsetRef = useRef<number>(undefined);

  function getSectionTop(section: ProjectSection): number {
    return getSectionOffset(heightsRef.current, section);
  }

  function scrollToOffset(y: number): void {
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  // A scroll waits for every section's layout. Those events arrive in no fixed order.
  function applyPendingScroll(): void {
    const section = pendingSectionRef.current;
    const isMeasured = heightsRef.current.size === PROJECT_SECTIONS.length;
    if (section === null || !isMeasured || blockOffsetRef.current === null) return;
    pendingSectionRef.current = null;
    // The jump may be clamped at the end of the content, which would activate the last section.
    shouldSkipScrollEventRef.current = true;
    scrollToOffset(getSectionTop(section) + blockOffsetRef.current);
  }

  return {
    scrollViewRef,
    activeSection,
    getSectionTop,
    scrollToOffset,
    selectSection: (section) => {
      setActiveSection(section);
      pendingSectionRef.current = section;
      blockOffsetRef.current = 0;
      applyPendingScroll();
    },
    handleScroll: ({ nativeEvent }) => {
      if (heightsRef.current.size < PROJECT_SECTIONS.length) return;
      // iOS reports the offset of a jump twice.
      const hasMoved = nativeEvent.contentOffset.y !== lastOffsetRef.current;
      lastOffsetRef.current = nativeEvent.contentOffset.y;
      if (shouldSkipScrollEventRef.current) shouldSkipScrollEventRef.current = false;
      else if (hasMoved) setActiveSection(findActiveSection(heightsRef.current, nativeEvent));
    },
    handleSectionLayout: (section, height) => {
      heightsRef.current.set(section, height);
      applyPendingScroll();
    },
    handleBlockLayout: (section, blockIndex, y) => {
      if (section !== initialSection || blockIndex !== initialBlockIndex) return;
      blockOffsetRef.current = y;
      applyPendingScroll();
    },
  };
}
