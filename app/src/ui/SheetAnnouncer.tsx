import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { inBrowser } from './access';
import { type Announcements, AnnouncementsContext, useAnnouncer } from './announcements';
import { Notice } from './Notice';
import { Unseen } from './Text';

/** Long enough for a sheet that closes on success to have gone, so that nothing is said twice. */
const echoAfterMs = 600;

/**
 * An open sheet dims the app's toasts and hides them from a browser's screen reader. So inside it a
 * failure is shown in place, and anything else is said again.
 */
export function SheetAnnouncer({ children }: { children: ReactNode }) {
  const outer = useAnnouncer();
  const [failure, setFailure] = useState<string>();
  const [said, setSaid] = useState('');
  const [sheet] = useState({ open: true });
  useEffect(() => {
    sheet.open = true;
    return () => {
      sheet.open = false;
    };
  }, [sheet]);
  const announcements = useMemo<Announcements>(
    () => ({
      toast(message, tone) {
        if (tone === 'danger' && sheet.open) return setFailure(message);
        setFailure(undefined);
        outer.toast(message, tone);
        if (inBrowser) setTimeout(() => setSaid(message), echoAfterMs);
      },
      announce: (message) => (inBrowser && sheet.open ? setSaid(message) : outer.announce(message)),
    }),
    [outer, sheet],
  );
  return (
    <AnnouncementsContext value={announcements}>
      {children}
      {failure !== undefined && (
        <Notice urgent tone="danger">
          {failure}
        </Notice>
      )}
      {inBrowser && <Unseen aria-live="polite">{said}</Unseen>}
    </AnnouncementsContext>
  );
}
