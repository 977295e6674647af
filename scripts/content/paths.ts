import path from 'node:path';

export const CONTENT_DIRECTORY = path.resolve(__dirname, '../../content');
