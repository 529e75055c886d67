import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';

export const PHONE_FRAME_ID = 'phone-frame';

function openOverFrame(dialog: HTMLDialogElement): () => void {
  function alignWithFrame(): void {
    const frame = document.getElementById(PHONE_FRAME_ID) ?? document.body;
    dialog.style.borderRadius = getComputedStyle(frame).borderRadius;
    const bounds = frame.getBoundingClientRect();
    for (const property of ['top', 'left', 'width', 'height'] as const) {
      dialog.style[property] = `${bounds[property]}px`;
    }
  }

  alignWithFrame();
  dialog.showModal();
  dialog.focus();
  window.addEventListener('resize', alignWithFrame);
  return () => {
    window.removeEventListener('resize', alignWithFrame);
    dialog.close();
  };
}

interface FrameDialogProps {
  label: string;
  onCancel: () => void;
  children: ReactNode;
}

/** Covers the phone frame from the browser's top layer, which is above every sheet of the app. */
export function FrameDialog({ label, onCancel, children }: FrameDialogProps): ReactElement {
  return createPortal(
    <dialog
      ref={openOverFrame}
      aria-label={label}
      onCancel={() => onCancel()}
      style={{
        display: 'flex',
        flexDirection: 'column',
        maxWidth: 'none',
        maxHeight: 'none',
        margin: 0,
        padding: 0,
        border: 0,
        outline: 0,
        overflow: 'hidden',
        background: 'transparent',
        colorScheme: 'dark',
      }}
    >
      {children}
    </dialog>,
    document.body,
  );
}
