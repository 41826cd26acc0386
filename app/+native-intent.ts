/** No system link selects a route. useIncomingLinks opens website links in the Browser instead. */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
