import { createContext, useContext, useEffect } from 'react';

/** Sends the form around a control, as Enter does in a browser. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

/** The names of a form's fields in mount order, which the error summary follows. */
export const FieldNamesContext = createContext<Set<string> | undefined>(undefined);

export const HoldsContext = createContext<Set<{ reason: string }> | undefined>(undefined);

/** While there is a reason, the form around this control gives it in place of sending. */
export function useFormHold(reason: string | undefined): void {
  const holds = useContext(HoldsContext);
  useEffect(() => {
    if (!reason) return;
    const hold = { reason };
    holds?.add(hold);
    return () => void holds?.delete(hold);
  }, [holds, reason]);
}
