import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';

/** With PREVIEW_PORT set, the dev server on that port is used instead of the exported preview. */
const port = Number(process.env.PREVIEW_PORT ?? 8790);

export const PREVIEW_URL = `http://localhost:${port}`;

/** Serves the output of `npm run build:preview`. */
export const PREVIEW_SERVER: PlaywrightTestConfig['webServer'] = {
  command: `npx sirv dev/dist --quiet --dev --port ${port}`,
  cwd: path.resolve(),
  port,
  reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
};
