/** Matches from the first `node_modules` to the innermost package's name. */
const PACKAGE_PATTERN = /(?:node_modules\/((?:@[^/]+\/)?[^/]+)\/)+/;

/**
 * Maps the name of each package in `modulePaths` to its directory, relative to
 * the repository. A package with several installed versions appears once.
 */
export function findPackageDirectories(
  modulePaths: string[],
): Map<string, string> {
  const directories = new Map<string, string>();
  // Sorted, so that the import order does not select the version.
  for (const modulePath of modulePaths.toSorted()) {
    const [directory, name] =
      modulePath.replaceAll('\\', '/').match(PACKAGE_PATTERN) ?? [];
    if (directory && name) {
      directories.set(name, directory.slice(0, -1));
    }
  }
  return directories;
}
