const { execFileSync } = require('node:child_process');

/**
 * Compiles global.css as Metro does for `platform`.
 * @param {'ios' | 'web'} platform
 * @returns {string}
 */
function compileTailwindCss(platform) {
  return execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    encoding: 'utf8',
    env: { ...process.env, NATIVEWIND_OS: platform },
    stdio: ['ignore', 'pipe', 'ignore'],
  });
}

module.exports = { compileTailwindCss };
