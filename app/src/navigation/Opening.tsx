import { type ReactNode, useEffect, useState } from 'react';

/** Paints `placeholder` before it renders `children`, so that a tap is answered at once, however large the screen is. */
export function Opening({ placeholder, children }: { placeholder: ReactNode; children: ReactNode }) {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsPainted(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isPainted ? children : placeholder;
}
