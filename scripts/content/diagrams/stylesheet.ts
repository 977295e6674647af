import tokens from '@/src/theme/tokens.json';

export const THEME_NAMES = ['light', 'dark'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];
type Palette = (typeof tokens)[ThemeName];
type ClassRule = [className: string, declarations: string];

export const TEXT_FONT_FAMILY = 'Be Vietnam Pro';
export const CODE_CLASSES = ['code', 'name-label', 'type-label'];
const CODE_FONT = "font-family:'Roboto Mono'";

const ARROW_TOKENS: Record<string, keyof Palette> = {
  arrow: 'primaryGraphic',
  'arrow-muted': 'textMuted',
  'arrow-changed': 'streakGraphic',
  'arrow-error': 'danger',
};

/** Returns the rules in cascade order: a later rule overrides an earlier one. */
function listClassRules(palette: Palette): ClassRule[] {
  const colors = Object.entries(palette);
  return [
    // An outline is unfilled unless another class of the element fills it.
    ['changed', 'fill:none'],
    ['dashed', 'fill:none;stroke-dasharray:4 5'],
    ...colors.map(([token]): ClassRule => [`stroke-${token}`, 'fill:none']),
    ['line', `fill:none;stroke:${palette.textMuted}`],
    ...Object.entries(ARROW_TOKENS).map(([name, token]): ClassRule => [
      name,
      `fill:none;stroke:${palette[token]};marker-end:url(#${name}-head)`,
    ]),
    ['name', `fill:${palette.infoSoft}`],
    ['name-label', `${CODE_FONT};font-weight:700;fill:${palette.info}`],
    ['object', `fill:${palette.primarySoft}`],
    ['type-label', `${CODE_FONT};font-weight:700;fill:${palette.primary}`],
    ['cell', `fill:${palette.surface};stroke:${palette.border};stroke-width:1`],
    ['panel', `fill:${palette.surfaceMuted}`],
    ['changed', `stroke:${palette.streakGraphic};stroke-width:2`],
    ['code', CODE_FONT],
    ['bold', 'font-weight:700'],
    ['muted', `fill:${palette.textMuted}`],
    ['middle', 'text-anchor:middle'],
    ['end', 'text-anchor:end'],
    ...colors.map(([token, color]): ClassRule => [`fill-${token}`, `fill:${color}`]),
    ...colors.map(([token, color]): ClassRule => [`stroke-${token}`, `stroke:${color}`]),
    ['fill-none', 'fill:none'],
  ];
}

export const DIAGRAM_CLASSES = new Set(listClassRules(tokens.light).map(([name]) => name));

/** resvg ignores the CSS `white-space` property, so code text needs the XML attribute. */
function preserveCodeSpaces(svg: string): string {
  return svg.replace(/<[^>]*\sclass=["']([^"']*)["'][^>]*>/g, (tag, classList: string) =>
    classList.split(/\s+/).includes('code') && !tag.includes('xml:space')
      ? tag.replace(/\sclass=/, ' xml:space="preserve" class=')
      : tag,
  );
}

/**
 * Appends a zero-width non-joiner to each character. resvg drops a text element that mixes fonts
 * when a ligature such as "fi" gives the fonts different glyph counts.
 */
function disableLigatures(svg: string): string {
  return svg.replace(/(?<=<\/?(?:text|tspan)\b[^>]*>)[^<]+/g, (text) =>
    text.replace(/&#?\w+;|\S/gu, '$&\u200C'),
  );
}

/** Returns `svg` with the defaults, class rules and arrowheads of the theme. */
export function applyTheme(svg: string, themeName: ThemeName): string {
  const palette = tokens[themeName];
  const defaults =
    `svg{font-family:'${TEXT_FONT_FAMILY}';font-size:13px;font-weight:500;fill:${palette.text};` +
    'stroke-width:1.75;stroke-linecap:round;stroke-linejoin:round}';
  const rules = listClassRules(palette).map(([name, declarations]) => `.${name}{${declarations}}`);
  const markers = Object.entries(ARROW_TOKENS).map(
    ([name, token]) =>
      `<marker id="${name}-head" markerUnits="userSpaceOnUse" orient="auto" overflow="visible">` +
      `<path d="M-6 -4.5L0 0L-6 4.5" fill="none" stroke="${palette[token]}"/></marker>`,
  );
  const definitions = `<style>${defaults}${rules.join('')}</style><defs>${markers.join('')}</defs>`;
  return disableLigatures(preserveCodeSpaces(svg)).replace(
    /<svg\b[^>]*>/,
    (rootTag) => rootTag + definitions,
  );
}
