export { common } from './common';
export { content } from './content';
export { learn } from './learn';
