import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CONTENT_IMAGES } from '@/assets/generated/contentImages';
import { BundledImage } from '@/components/ui/BundledImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Difficulty, Module, Project } from '@/src/content/types';
import { COVER_GRADIENTS } from '@/src/theme/coverGradients';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { SCREEN_GUTTER } from '@/src/theme/metrics';
import { TEXT_VARIANTS } from '@/src/theme/typography';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';
import { useIsLargeText } from '@/src/theme/useIsLargeText';

const MOTIF_ASPECT_RATIO = 160 / 120;
const TILE_MOTIF_RATIO = 0.9;
const TILE_RADIUS_RATIO = 0.32;
const IMAGE_MOTIF_WIDTH = 112;
const MIN_BANNER_MOTIF_WIDTH = 64;
const MAX_BANNER_MOTIF_WIDTH = 128;
/** The sum of the banner's horizontal padding and gap. */
const BANNER_SPACING = 36;
/** The width in ems of the longest word in a title, "Comprehensions". */
const MIN_TITLE_WIDTH_EM = 8.4;
const MAX_TITLE_FONT_SCALE = TEXT_VARIANTS.title.maxFontScale;

type CoverOwnerProps = { module: Module } | { project: Project };

function getCoverOwner(props: CoverOwnerProps): Module | Project {
  return 'module' in props ? props.module : props.project;
}

function CoverGradient({ level }: { level: Difficulty }): ReactNode {
  return (
    <LinearGradient
      colors={COVER_GRADIENTS[level]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

function CoverMotif({ id, width }: { id: string; width: number }): ReactNode {
  const height = width / MOTIF_ASPECT_RATIO;
  return (
    <View aria-hidden>
      <BundledImage source={CONTENT_IMAGES[`${id}-cover`]} style={{ width, height }} />
    </View>
  );
}

/** Decorative, so it leaves its width to the text beside it when system text is large. */
export function CoverTile({
  size = 48,
  ...ownerProps
}: CoverOwnerProps & { size?: number }): ReactNode {
  const { id, level } = getCoverOwner(ownerProps);
  const isLargeText = useIsLargeText();
  if (isLargeText) return null;
  return (
    <View
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * TILE_RADIUS_RATIO }}
    >
      <CoverGradient level={level} />
      <CoverMotif id={id} width={size * TILE_MOTIF_RATIO} />
    </View>
  );
}

/** Fills the width of a card. */
export function CoverImage(ownerProps: CoverOwnerProps): ReactNode {
  const { id, level } = getCoverOwner(ownerProps);
  return (
    <View className="items-center overflow-hidden rounded-[22px] py-1">
      <CoverGradient level={level} />
      <CoverMotif id={id} width={IMAGE_MOTIF_WIDTH} />
    </View>
  );
}

interface CoverBannerProps {
  /** Replaces the motif. */
  icon?: LucideIcon;
  overline: string;
  title: string;
  /** Omitted inside a button, which cannot contain a heading. */
  titleRole?: 'heading';
  /** Sets the corner radii. */
  className: string;
  /** The row under the title, in the `onHero` colour. */
  children?: ReactNode;
}

function getMinTitleWidth(variant: 'title' | 'heading', fontScale: number): number {
  const fontSize = TEXT_VARIANTS[variant].fontSize * Math.min(fontScale, MAX_TITLE_FONT_SCALE);
  return MIN_TITLE_WIDTH_EM * fontSize;
}

/** Spans a screen's column. The motif shrinks before a title's word would break; large text omits it. */
export function CoverBanner({
  icon,
  overline,
  title,
  titleRole,
  className,
  children,
  ...ownerProps
}: CoverOwnerProps & CoverBannerProps): ReactNode {
  const { id, level } = getCoverOwner(ownerProps);
  const { width, fontScale } = useWindowDimensions();
  const isCompact = useIsCompactWidth();
  const isLargeText = useIsLargeText();
  const contentWidth = width - 2 * SCREEN_GUTTER - BANNER_SPACING;
  const isTitleSmall = isLargeText
    ? getMinTitleWidth('title', fontScale) > contentWidth
    : isCompact;
  const titleVariant = isTitleSmall ? 'heading' : 'title';
  const freeWidth = contentWidth - getMinTitleWidth(titleVariant, fontScale);
  const hasMotif = !isLargeText && freeWidth >= MIN_BANNER_MOTIF_WIDTH;
  return (
    <View
      className={mergeClasses(
        'min-h-[124px] flex-row items-center gap-1 overflow-hidden py-4 pl-5 pr-3',
        className,
      )}
    >
      <CoverGradient level={level} />
      <View className="absolute -right-12 -top-24 h-[212px] w-[212px] rounded-full bg-on-hero/[0.07]" />
      <View className="flex-1 gap-1">
        <Text variant="overline" color="onHero">
          {overline}
        </Text>
        <Text
          role={titleRole}
          variant={titleVariant}
          color="onHero"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </Text>
        {children}
      </View>
      {hasMotif && icon && (
        <View className="h-16 w-16 items-center justify-center rounded-panel bg-on-hero/20">
          <Icon icon={icon} color="onHero" size={32} />
        </View>
      )}
      {hasMotif && !icon && (
        <CoverMotif id={id} width={Math.min(freeWidth, MAX_BANNER_MOTIF_WIDTH)} />
      )}
    </View>
  );
}
