import { paths, placeOf } from './href';

/** Decides where the app goes when someone signs in or out. */
export function createJourney(needsSignIn: (path: string) => boolean) {
  let current: string | undefined;
  /** The last place asked for that needs a sign-in. */
  let wanted: string = paths.home;
  /** Who was using the app when their sign-in ran out. */
  let interrupted: string | undefined;
  let signedIn: string | undefined;

  return {
    visit(href: string) {
      current = href;
      if (needsSignIn(placeOf(href).path)) wanted = href;
    },

    /** Answers the first screen for this user, or for nobody. At start-up the address decides, and it answers nothing. */
    begin(userId: string | undefined, ended: boolean): string | undefined {
      const before = signedIn;
      signedIn = userId;
      if (current === undefined) return undefined;
      if (userId) return (before ?? interrupted ?? userId) === userId ? wanted : paths.home;
      interrupted = ended ? before : undefined;
      if (ended) return current;
      wanted = paths.home;
      return needsSignIn(placeOf(current).path) ? paths.signIn : current;
    },
  };
}
