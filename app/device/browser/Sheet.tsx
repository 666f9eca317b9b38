import { type SyntheticEvent, useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import type { SheetProps } from '../../src/device';

/** React passes a portal's events up to its parents, which may be a pressable row or another sheet. */
const keepInside = (event: SyntheticEvent) => event.stopPropagation();

/** A modal `<dialog>` traps focus, closes on Escape or Android's Back, and hides the page from screen readers. */
function OpenSheet({ label, onClose, children }: SheetProps) {
  const ref = useRef<HTMLDialogElement>(null);
  const [shown, setShown] = useState(false);

  useLayoutEffect(() => {
    const dialog = ref.current;
    dialog?.showModal();
    // The content mounts once the dialog shows, or a field in it could not take focus.
    setShown(true);
    // Closing, unlike removal, gives focus back to the control that opened the dialog.
    return () => dialog?.close();
  }, []);

  function dismiss(event: SyntheticEvent) {
    if (event.target !== event.currentTarget) return;
    event.preventDefault();
    onClose();
  }

  return createPortal(
    <dialog
      ref={ref}
      className="sheet"
      aria-label={label}
      onCancel={dismiss}
      onMouseDown={dismiss}
      onClick={keepInside}
      onKeyDown={keepInside}
    >
      <div>{shown && children}</div>
    </dialog>,
    document.body,
  );
}

export const Sheet = (props: SheetProps) => (props.open ? <OpenSheet {...props} /> : null);
