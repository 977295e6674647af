import { createHash } from 'node:crypto';

export interface PageSource {
  title: string;
  /** Output of `bundleScript`, in which `</script` is escaped. It runs after bodyHtml is parsed. */
  script: string;
  bodyHtml: string;
  /** Parsed after `script` has run. */
  trailingHtml?: string;
  /** Sources of `script-src` besides the hash of `script`. */
  extraScriptSources?: string[];
  /** Directives that relax `default-src 'none'`, such as `font-src data:`. */
  extraDirectives?: string[];
  extraViewportOptions?: string[];
}

/** Returns a self-contained page whose Content Security Policy blocks every request. */
export function renderPage({
  title,
  script,
  bodyHtml,
  trailingHtml = '',
  extraScriptSources = [],
  extraDirectives = [],
  extraViewportOptions = [],
}: PageSource): string {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const policy = [
    "default-src 'none'",
    ['script-src', `'sha256-${scriptHash}'`, ...extraScriptSources].join(' '),
    ...extraDirectives,
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  const viewport = ['width=device-width', 'initial-scale=1', ...extraViewportOptions].join(', ');

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="${viewport}">
<title>${title}</title>
</head>
<body>${bodyHtml}<script>${script}</script>${trailingHtml}</body>
</html>
`;
}
