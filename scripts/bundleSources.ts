import { devDependencies } from '../package.json';

const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'e2e', 'plugins', 'scripts', 'test'];

/** `source` is a source map entry: a path from the project root, with a leading slash. */
export function isDevelopmentSource(source: string): boolean {
  return (
    source.includes('/__tests__/') ||
    DEVELOPMENT_DIRECTORIES.some((directory) => source.startsWith(`/${directory}/`)) ||
    Object.keys(devDependencies).some((name) => source.includes(`/node_modules/${name}/`))
  );
}
