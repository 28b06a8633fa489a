export type UpdateStatus = 'current' | 'available' | 'required';

/** Compares part by part, so that 1.10.0 is above 1.9.0. A malformed version is never older. */
function isOlderVersion(version: string, otherVersion: string): boolean {
  const parts = version.split('.');
  const differences = otherVersion
    .split('.')
    .map((otherPart, index) => parseInt(parts[index] ?? '0', 10) - parseInt(otherPart, 10));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}

export function getUpdateStatus(
  installedVersion: string,
  release: { minimum: string; latest: string },
): UpdateStatus {
  if (isOlderVersion(installedVersion, release.minimum)) return 'required';
  return isOlderVersion(installedVersion, release.latest) ? 'available' : 'current';
}
