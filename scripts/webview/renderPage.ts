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
}

/** Returns a self-contained page whose Content Security Policy blocks every request. */
export function renderPage({
  title,
  script,
  bodyHtml,
  trailingHtml = '',
  extraScriptSources = [],
  extraDirectives = [],
}: PageSource): string {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const policy = [
    "default-src 'none'",
    ['script-src', `'sha256-${scriptHash}'`, ...extraScriptSources].join(' '),
    ...extraDirectives,
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');

  // Without maximum-scale, iOS zooms in on a focused field whose font size is under 16.
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>${title}</title>
</head>
<body>${bodyHtml}<script>${script}</script>${trailingHtml}</body>
</html>
`;
}
