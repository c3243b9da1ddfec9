import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
