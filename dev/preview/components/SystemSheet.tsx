import type { ReactElement, ReactNode } from 'react';

interface SystemSheetProps {
  title: string;
  caption: string;
  children: ReactNode;
  onClose: () => void;
}

/** A sheet that stands in for a screen of the operating system. */
export function SystemSheet({ title, caption, children, onClose }: SystemSheetProps): ReactElement {
  return (
    <>
      <div className="system-sheet-backdrop" onClick={onClose} />
      <div
        className="system-sheet"
        role="dialog"
        aria-label={title}
        onKeyDown={(event) => event.key === 'Escape' && onClose()}
      >
        <div>
          <h2>{title}</h2>
          <p className="caption">{caption}</p>
        </div>
        {children}
        <button className="button primary" autoFocus onClick={onClose}>
          Done
        </button>
      </div>
    </>
  );
}
