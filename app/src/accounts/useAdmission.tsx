import type { SignInInput } from '@compliance/domain/accounts/inputs';
import type { SignInStep } from '@compliance/domain/accounts/sign-in';
import { Problem } from '@compliance/domain/records/problem';
import { lazy, Suspense, useState } from 'react';
import { hasStatus, isUnreachable, useAuth } from '../sync';
import { Loading } from '../ui';

const FurtherStep = lazy(async () => ({ default: (await import('./FurtherStep')).FurtherStep }));

export const inSignInWords = (error: unknown) =>
  isUnreachable(error) || hasStatus(error, 500, 502, 503, 504)
    ? new Problem(503, 'Sign-in service unavailable, try again.')
    : error;

/**
 * `attempt` posts a body that holds an address and a password. Where the server then asks which organisation, or
 * for an authenticator, `further` is the screen that answers it.
 */
export function useAdmission() {
  const { authenticate } = useAuth();
  const [asked, setAsked] = useState<{ step: SignInStep; email: string; password: string }>();

  async function attempt(path: string, body: SignInInput) {
    try {
      await authenticate(path, body);
    } catch (error) {
      if (!(hasStatus(error, 401) && error.extras.code)) throw inSignInWords(error);
      setAsked({ step: error.extras as SignInStep, email: body.email, password: body.password });
    }
  }

  const further = asked && (
    <Suspense fallback={<Loading />}>
      <FurtherStep
        key={asked.step.code}
        step={asked.step}
        onAnswer={(answer) => attempt('/auth/sign-in', { email: asked.email, password: asked.password, ...answer })}
        onCancel={() => setAsked(undefined)}
      />
    </Suspense>
  );
  return { attempt, further };
}
