import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useContext, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { PassThroughView } from '@/components/ui/PassThroughView';
import { skipHiddenLayout } from '@/components/ui/skipHiddenLayout';
import { addAlpha, BLUR_FILL_ALPHA } from '@/src/theme/colors';
import { SCREEN_GAP } from '@/src/theme/metrics';
import { useShadow } from '@/src/theme/shadows';
import { useColors, useThemeScheme } from '@/src/theme/ThemeContext';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

interface ContentFadeProps {
  capsuleLayout: LayoutRectangle;
  paddingBottom: number;
}

/** Fades the screen out around the capsule. It has a hole, so that the capsule blurs the content. */
function ContentFade({ capsuleLayout, paddingBottom }: ContentFadeProps): ReactNode {
  const { background } = useColors();
  const { x, y, width, height } = capsuleLayout;
  const radius = height / 2;
  const arc = `a${radius} ${radius} 0 0 1 0`;
  const outline = `M0 0H${width + 2 * x}V${y + height + paddingBottom}H0Z`;
  const hole = `M${x + radius} ${y}h${width - height}${arc} ${height}H${x + radius}${arc} ${-height}Z`;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="tabBarFade" gradientUnits="userSpaceOnUse" x2={0} y2={y + radius}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.4} stopColor={background} stopOpacity={0.85} />
            <Stop offset={1} stopColor={background} />
          </LinearGradient>
        </Defs>
        <Path d={outline + hole} fill="url(#tabBarFade)" fillRule="evenodd" />
      </Svg>
    </View>
  );
}

function CapsuleFill(): ReactNode {
  const scheme = useThemeScheme();
  const { surface } = useColors();
  // On Android, expo-blur 57 uses Dimezis BlurView 3.1.0, whose blur freezes on Android 12.
  if (Platform.OS === 'android') return <View className="absolute inset-0 bg-surface" />;
  return (
    <BlurView intensity={45} tint={scheme} style={StyleSheet.absoluteFill}>
      <View className="flex-1" style={{ backgroundColor: addAlpha(surface, BLUR_FILL_ALPHA) }} />
    </BlurView>
  );
}

interface TabBarCapsuleProps {
  bottomInset: number;
  children: ReactNode;
}

/** Floats over the screen. It reports its height, fade included, so that screens scroll clear of it. */
export function TabBarCapsule({ bottomInset, children }: TabBarCapsuleProps): ReactNode {
  const isCompact = useIsCompactWidth();
  const shadow = useShadow('floating');
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const [capsuleLayout, setCapsuleLayout] = useState<LayoutRectangle>();
  const paddingBottom = Math.max(bottomInset, SCREEN_GAP);
  return (
    <PassThroughView
      className="absolute inset-x-0 bottom-0 items-center"
      style={{ paddingHorizontal: isCompact ? 8 : 14, paddingTop: SCREEN_GAP, paddingBottom }}
      onLayout={skipHiddenLayout(({ height }) => reportHeight?.(height))}
    >
      {capsuleLayout && <ContentFade capsuleLayout={capsuleLayout} paddingBottom={paddingBottom} />}
      <View
        className="w-full max-w-[480px] rounded-full"
        style={shadow}
        onLayout={skipHiddenLayout(setCapsuleLayout)}
      >
        <View className="overflow-hidden rounded-full border border-border p-1.5">
          <CapsuleFill />
          {children}
        </View>
      </View>
    </PassThroughView>
  );
}
