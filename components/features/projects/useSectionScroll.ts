import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import { scrollOnNextFrame } from '@/components/ui/scrollOnNextFrame';
import { LINKED_BLOCK_MARGIN } from '@/src/domain/readingPosition';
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

/** The extensions are costly to render, so they are omitted until `section` is close to them. */
function listRequiredSections(section: ProjectSection): readonly ProjectSection[] {
  const isNearEnd = PROJECT_SECTIONS.indexOf(section) >= PROJECT_SECTIONS.indexOf('explanation');
  return isNearEnd ? PROJECT_SECTIONS : PROJECT_SECTIONS.filter((other) => other !== 'extensions');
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
  mountedSections: readonly ProjectSection[];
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
  const [mountedSections, setMountedSections] = useState(listRequiredSections(initialSection));
  const scrollViewRef = useRef<ScrollView>(null);
  const heightsRef = useRef<SectionHeights>(new Map());
  const blockOffsetRef = useRef(initialBlockIndex === undefined ? 0 : null);
  const pendingSectionRef = useRef<ProjectSection | null>(
    initialSection === 'overview' ? null : initialSection,
  );
  const shouldSkipScrollEventRef = useRef(false);
  const lastOffsetRef = useRef<number>(undefined);

  function activateSection(section: ProjectSection): void {
    setActiveSection(section);
    const requiredSections = listRequiredSections(section);
    if (requiredSections.length > mountedSections.length) setMountedSections(requiredSections);
  }

  function isMeasured(section: ProjectSection): boolean {
    return listRequiredSections(section).every((required) => heightsRef.current.has(required));
  }

  function getSectionTop(section: ProjectSection): number {
    return getSectionOffset(heightsRef.current, section);
  }

  function scrollToOffset(y: number): void {
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  // A scroll waits for the sections' layouts. Those events arrive in no fixed order.
  function applyPendingScroll(): void {
    const section = pendingSectionRef.current;
    if (section === null || !isMeasured(section) || blockOffsetRef.current === null) return;
    pendingSectionRef.current = null;
    // The jump may be clamped at the end of the content, which would activate the last section.
    shouldSkipScrollEventRef.current = true;
    const y = getSectionTop(section) + blockOffsetRef.current;
    scrollOnNextFrame(scrollViewRef, { y, animated: false });
  }

  return {
    scrollViewRef,
    activeSection,
    mountedSections,
    getSectionTop,
    scrollToOffset,
    selectSection: (section) => {
      activateSection(section);
      pendingSectionRef.current = section;
      blockOffsetRef.current = 0;
      applyPendingScroll();
    },
    handleScroll: ({ nativeEvent }) => {
      if (!isMeasured(activeSection)) return;
      // iOS reports the offset of a jump twice.
      const hasMoved = nativeEvent.contentOffset.y !== lastOffsetRef.current;
      lastOffsetRef.current = nativeEvent.contentOffset.y;
      if (shouldSkipScrollEventRef.current) shouldSkipScrollEventRef.current = false;
      else if (hasMoved) activateSection(findActiveSection(heightsRef.current, nativeEvent));
    },
    handleSectionLayout: (section, height) => {
      heightsRef.current.set(section, height);
      applyPendingScroll();
    },
    handleBlockLayout: (section, blockIndex, y) => {
      if (section !== initialSection || blockIndex !== initialBlockIndex) return;
      blockOffsetRef.current = y - LINKED_BLOCK_MARGIN;
      applyPendingScroll();
    },
  };
}
