import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import type { PassageAnchor } from '@/src/search/passages';
import type { SearchSource } from '@/src/search/sources';

/** A glossary entry expands in the list instead. */
type LinkedSource = Exclude<SearchSource, { kind: 'glossary' }>;

export function useOpenResult(): (source: LinkedSource, anchor: PassageAnchor) => void {
  const navigation = useRootNavigation();
  return (source, { blockIndex, section, trapSectionId }) => {
    switch (source.kind) {
      case 'lesson':
        return navigation.navigate('Lesson', {
          lessonId: source.item.id,
          blockIndex,
          isLookup: true,
        });
      case 'module':
        return navigation.navigate('Modules', { moduleId: source.item.id });
      case 'sheet':
        return navigation.navigate('CheatSheet', { moduleId: source.item.moduleId, trapSectionId });
      case 'row':
        return navigation.navigate('CheatSheet', {
          moduleId: source.moduleId,
          rowId: source.item.id,
        });
      case 'guide':
        return navigation.navigate('Guide', { guideId: source.item.id, blockIndex });
      case 'challenge':
        return navigation.navigate('Exercise', { exerciseId: source.item.id });
      case 'project':
        return navigation.navigate('ProjectDetail', {
          projectId: source.item.id,
          section,
          blockIndex,
        });
      case 'example': {
        const { title, code, stdin } = source.item;
        return navigation.navigate('Playground', { name: title, code, stdin });
      }
    }
  };
}
