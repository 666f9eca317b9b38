import { type ComponentType, useEffect, useState } from 'react';
import { Loading } from '../ui';
import type { ScreenDeclaration } from './declaration';

const loaded = new Map<ScreenDeclaration, ComponentType>();

/** `Suspense` would hold its fallback for 300 ms, however soon the screen's code arrived. */
export function LazyScreen({ screen }: { screen: ScreenDeclaration }) {
  const [outcome, setOutcome] = useState<{ error?: unknown }>();
  const Content = loaded.get(screen);
  useEffect(() => {
    if (Content) return;
    screen.load().then(
      (component) => {
        loaded.set(screen, component);
        setOutcome({});
      },
      (error: unknown) => setOutcome({ error }),
    );
  }, [screen, Content]);
  if (outcome?.error) throw outcome.error;
  return Content ? <Content /> : <Loading />;
}
