import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CONTENT_ICONS } from '@/assets/generated/contentIcons';
import { DIFFICULTY_TONES } from '@/components/course/difficultyTones';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow, PressableRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Guide } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { useCatalog } from '@/src/services/useCatalog';

/** A row of a `ListCard`. */
export function GuideRow({ guide, onPress }: { guide: Guide; onPress: () => void }): ReactNode {
  const { order, level } = useCatalog().getModule(guide.afterModuleId);
  const detail = t('reference.guide.detail', { minutes: guide.estMinutes, order });
  const icon = CONTENT_ICONS[guide.icon];
  if (!icon) throw new Error(`CONTENT_ICONS has no icon "${guide.icon}"`);
  return (
    <PressableRow aria-label={`${guide.title}. ${guide.summary} ${detail}`} onPress={onPress}>
      <View className="gap-1 py-1">
        <ListRow
          title={guide.title}
          leading={<IconTile icon={icon} tone={DIFFICULTY_TONES[level]} />}
          trailing={<Icon icon={ChevronRight} color="textMuted" />}
        />
        <Text variant="bodySmall" className="mt-1">
          {guide.summary}
        </Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </PressableRow>
  );
}
