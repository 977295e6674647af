export { common } from './common';
export { content } from './content';
export { daily } from './daily';
export { learn } from './learn';
export { practice } from './practice';
export { projects } from './projects';
export { search } from './search';
export { settings } from './settings';
