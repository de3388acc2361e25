import type { ReactNode } from 'react';
import { useState } from 'react';

import type { DialogProps } from '@/components/dialogs/AppDialog';
import type { IconName } from '@/components/Icon';

import { ListRow } from './ListRow';

interface DialogRowProps {
  icon: IconName;
  title: string;
  value: string | undefined;
  /** The dialog is mounted only while it is open, so its state resets. */
  renderDialog: (dialog: DialogProps) => ReactNode;
}

export function DialogRow({ renderDialog, ...row }: DialogRowProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow {...row} onPress={() => setIsOpen(true)} />
      {isOpen &&
        renderDialog({
          visible: true,
          title: row.title,
          onDismiss: () => setIsOpen(false),
        })}
    </>
  );
}
