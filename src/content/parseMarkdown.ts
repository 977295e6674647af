import createMarkdownParser from 'markdown-it';

/** A markdown-it token with the tokens between its `_open` and `_close` as children. */
export interface MarkdownNode {
  /** The token type without `_open`, such as `paragraph`, `strong` or `code_inline`. */
  type: string;
  text: string;
  /** The info string of a `fence`, if it has one. */
  language?: string;
  children: MarkdownNode[];
}

// The app is offline, so nothing is a link; `items[0](1)` in prose stays text.
const parser = createMarkdownParser().disable(['link', 'image', 'autolink']);

type Token = ReturnType<typeof parser.parse>[number];

function nestTokens(tokens: Token[]): MarkdownNode[] {
  const roots: MarkdownNode[] = [];
  const openNodes: MarkdownNode[] = [];
  for (const token of tokens) {
    const siblings = openNodes.at(-1)?.children ?? roots;
    if (token.nesting === -1) {
      openNodes.pop();
    } else if (token.children) {
      siblings.push(...nestTokens(token.children));
    } else {
      const node: MarkdownNode = {
        type: token.type.replace(/_open$/, ''),
        text: token.content,
        children: [],
      };
      if (token.type === 'fence' && token.info) node.language = token.info;
      siblings.push(node);
      if (token.nesting === 1) openNodes.push(node);
    }
  }
  return roots;
}

export function parseMarkdown(source: string): MarkdownNode[] {
  return nestTokens(parser.parse(source, {}));
}

export function parseInlineMarkdown(source: string): MarkdownNode[] {
  return nestTokens(parser.parseInline(source, {}));
}

export function getNodeText(node: MarkdownNode): string {
  return node.type === 'softbreak' ? ' ' : node.text + node.children.map(getNodeText).join('');
}

/** Returns the text of each node of `type`, at any depth. */
export function listNodeTexts(nodes: MarkdownNode[], type: string): string[] {
  return nodes.flatMap((node) =>
    node.type === type ? getNodeText(node) : listNodeTexts(node.children, type),
  );
}

/** Returns inline Markdown `source` without its markup, as an accessibility label needs it. */
export function stripInlineMarkdown(source: string): string {
  return parseInlineMarkdown(source).map(getNodeText).join('');
}
