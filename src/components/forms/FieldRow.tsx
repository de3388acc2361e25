import type { ReactNode } from 'react';

import { Columns } from '@/components/Columns';

const MIN_FIELD_WIDTH = 140;

/** Two fields side by side, which stack on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }) {
  return <Columns minColumnWidth={MIN_FIELD_WIDTH}>{children}</Columns>;
}
