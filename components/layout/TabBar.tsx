import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Blocks from 'lucide-react-native/icons/blocks';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flame from 'lucide-react-native/icons/flame';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useState, type ReactNode } from 'react';
import { Platform, View, type LayoutRectangle, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { GradientFill } from '@/components/ui/GradientFill';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { skipHiddenLayout } from '@/components/ui/skipHiddenLayout';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import type { TabParamList } from '@/src/navigation/routes';
import { SPRING_CONFIG } from '@/src/theme/metrics';

import { TabBarCapsule } from './TabBarCapsule';

const TAB_ICONS = {
  LearnTab: BookOpen,
  TestsTab: ClipboardCheck,
  DailyTab: Flame,
  ProjectsTab: Blocks,
  PlaygroundTab: SquareTerminal,
};

/** iOS has no trait for `tab` or `tablist`. VoiceOver calls the children of a `tabbar` tabs. */
const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

function SelectionPill({ layout: { x, width } }: { layout: LayoutRectangle }): ReactNode {
  const positionStyle = useAnimatedStyle(() => ({
    left: withSpring(x, SPRING_CONFIG),
    width: withSpring(width, SPRING_CONFIG),
  }));
  return (
    <Animated.View style={[{ position: 'absolute', top: 0, bottom: 0 }, positionStyle]}>
      <View className="flex-1 overflow-hidden rounded-full">
        <GradientFill />
      </View>
    </Animated.View>
  );
}

interface TabContentProps {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
}

function TabContent({ icon, label, isSelected }: TabContentProps): ReactNode {
  const color = isSelected ? 'onPrimary' : 'textBody';
  return (
    <View className="h-14 items-center justify-center gap-0.5">
      <Icon icon={icon} color={color} size={22} />
      <Text
        variant="badge"
        font="semibold"
        color={color}
        maxFontSizeMultiplier={1.1}
        style={{ fontSize: 11 }}
      >
        {label}
      </Text>
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const [tabLayouts, setTabLayouts] = useState<Record<number, LayoutRectangle>>({});
  const selectedLayout = tabLayouts[state.index];

  function selectTab({ key, name }: Route<string>): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <TabBarCapsule bottomInset={insets.bottom}>
      <View {...TAB_LIST_PROPS} collapsable={false} className="flex-row">
        {selectedLayout && <SelectionPill layout={selectedLayout} />}
        {state.routes.map((route, index) => {
          const routeName = route.name as keyof TabParamList;
          const label = t(`common.tabs.${routeName}`);
          const isSelected = index === state.index;
          return (
            <PressableScale
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              // No minimum width: Yoga would add it to the flex basis, and pad short labels more.
              className="grow"
              onLayout={skipHiddenLayout((layout) =>
                setTabLayouts((layouts) => ({ ...layouts, [index]: layout })),
              )}
              onPress={() => selectTab(route)}
            >
              <TabContent icon={TAB_ICONS[routeName]} label={label} isSelected={isSelected} />
            </PressableScale>
          );
        })}
      </View>
    </TabBarCapsule>
  );
}
