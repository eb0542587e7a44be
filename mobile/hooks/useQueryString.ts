import { useGlobalSearchParams, useSegments } from 'expo-router';

/** Returns the current route's params, except those that are part of its pathname. */
export function useQueryString(): string {
  const segments: string[] = useSegments();
  const params = Object.entries(useGlobalSearchParams<Record<string, string>>());
  return new URLSearchParams(params.filter(([name]) => !segments.includes(`[${name}]`))).toString();
}
