import { Modal } from 'react-native';

import type { SheetLayerProps } from './sheet-layer';

/** The modal already moves the focus, and its label is the title. */
export const focusSheetTitle = undefined;

/** The browser's modal traps focus, restores it on closing, and closes on Escape. */
export function SheetLayer({ label, onClose, children }: SheetLayerProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
