import type { ReactNode } from 'react';

import { useRenderer } from '../rendering/RendererContext';

interface SymmetricPairProps {
  children: ReactNode;
}

/** Draws `children` and their reflection across the vertical axis of the grid. */
export function SymmetricPair({ children }: SymmetricPairProps) {
  const { Group } = useRenderer();
  return (
    <>
      {children}
      <Group transform={{ scaleX: -1 }}>{children}</Group>
    </>
  );
}
