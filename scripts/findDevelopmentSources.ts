const APP_ROOT_SOURCE = '/bootstrap/registerApp.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|^\/(?!node_modules\/).*\.test\.tsx?$/;

/** Returns the entries of a source map's `sources` that belong to dev/, test/ or a unit test. */
export function findDevelopmentSources(sources: string[]): string[] {
  // If the bundler changed the form of its paths, the pattern would match nothing and every bundle would pass.
  if (!sources.includes(APP_ROOT_SOURCE)) throw new Error(`sources must include ${APP_ROOT_SOURCE}`);
  return sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}
