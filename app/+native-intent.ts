/** The sign-in's return link is not a route. Welcome reads it from the linking module. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!/^(pacelight:)?\/*oauth-return\b/.test(path)) return path;
  return initial ? '/' : null;
}
