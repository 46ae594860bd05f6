import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
