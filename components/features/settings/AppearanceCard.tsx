import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { CodeBlock } from '@/components/code/CodeBlock';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { MAX_CODE_FONT_SIZE, MIN_CODE_FONT_SIZE, THEME_PREFERENCES } from '@/src/domain/settings';
import { t } from '@/src/i18n/i18n';
import { useAdjustCodeFontSize, useSettings, useUpdateSettings } from '@/src/queries/settings';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

const THEME_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export function AppearanceCard(): ReactNode {
  const isCompact = useIsCompactWidth();
  const { theme, codeFontSize } = useSettings();
  const updateSettings = useUpdateSettings();
  const { mutate: adjustCodeFontSize } = useAdjustCodeFontSize();

  function announceSize(size: number): void {
    AccessibilityInfo.announceForAccessibility(
      t('settings.appearance.codeFontSizeValue', { size }),
    );
  }

  return (
    <Card className="gap-3 py-[18px]">
      <SegmentedControl
        label={t('settings.appearance.theme')}
        segments={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.appearance.themes.${value}`),
          icon: isCompact ? undefined : THEME_ICONS[value],
        }))}
        value={theme}
        onChange={(value) => updateSettings.mutate({ theme: value })}
      />
      <View className="flex-row items-center gap-1">
        <Text variant="label" className="flex-1">
          {t('settings.appearance.codeFontSize')}
        </Text>
        <IconButton
          isRepeatable
          variant="tile"
          icon={Minus}
          label={t('settings.appearance.decreaseFontSize')}
          disabled={codeFontSize <= MIN_CODE_FONT_SIZE}
          onPress={() => adjustCodeFontSize(-1, { onSuccess: announceSize })}
        />
        <Text variant="label" font="bold" className="min-w-8 text-center">
          {codeFontSize}
        </Text>
        <IconButton
          isRepeatable
          variant="tile"
          icon={Plus}
          label={t('settings.appearance.increaseFontSize')}
          disabled={codeFontSize >= MAX_CODE_FONT_SIZE}
          onPress={() => adjustCodeFontSize(1, { onSuccess: announceSize })}
        />
      </View>
      <CodeBlock code={t('settings.appearance.codeSample')} />
    </Card>
  );
}
