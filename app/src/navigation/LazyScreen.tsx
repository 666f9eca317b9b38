import { type ComponentType, memo, useEffect, useState } from 'react';
import { Loading } from '../ui';
import type { ScreenDeclaration } from './declaration';

const loadedComponents = new Map<ScreenDeclaration, ComponentType>();

let reportScreenMounted: () => void;
const firstScreenMounted = new Promise<void>((resolve) => {
  reportScreenMounted = resolve;
});

async function loadScreen(screen: ScreenDeclaration): Promise<void> {
  const component = await screen.load();
  if (!loadedComponents.has(screen)) loadedComponents.set(screen, component);
}

/** Opening the screen loads it again after a failure, and reports the error. */
export async function preloadScreen(screen: ScreenDeclaration | undefined): Promise<void> {
  if (screen) await loadScreen(screen).catch(() => {});
}

/** Loads the code of `screens`, one screen a task, so that each renders at once when it is opened. */
export async function preloadScreens(screens: readonly ScreenDeclaration[], signal: AbortSignal): Promise<void> {
  // Evaluating their code would delay the first screen.
  await firstScreenMounted;
  for (const screen of screens) {
    await new Promise((resolve) => setTimeout(resolve));
    if (signal.aborted) return;
    await preloadScreen(screen);
  }
}

/** `Suspense` would hold its fallback for 300 ms, however soon the screen's code arrived. */
export const LazyScreen = memo(function LazyScreen({ screen }: { screen: ScreenDeclaration }) {
  const [outcome, setOutcome] = useState<{ error?: unknown }>();
  const Content = loadedComponents.get(screen);
  useEffect(() => {
    if (Content) return reportScreenMounted();
    loadScreen(screen).then(
      () => setOutcome({}),
      (error: unknown) => setOutcome({ error }),
    );
  }, [screen, Content]);
  if (outcome?.error) throw outcome.error;
  return Content ? <Content /> : <Loading />;
});
