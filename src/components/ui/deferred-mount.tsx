import { type ReactNode, useDeferredValue } from "react";

interface DeferredMountProps {
  children: ReactNode;
  fallback?: ReactNode;
}

/** Draws `fallback` first, then mounts `children` in a render that a touch can interrupt. */
export function DeferredMount({
  children,
  fallback,
}: DeferredMountProps): ReactNode {
  const isMounted = useDeferredValue(true, false);

  return isMounted ? children : fallback;
}
