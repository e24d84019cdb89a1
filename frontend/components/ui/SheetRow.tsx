import { useState, type ComponentType, type ReactNode } from 'react';

import { Row, type RowProps } from './Row';

interface SheetRowProps extends Omit<RowProps, 'onPress'> {
  SheetComponent: ComponentType<{ onClose: () => void }>;
}

/** A Row that opens a sheet. */
export function SheetRow({ SheetComponent, ...rowProps }: SheetRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && <SheetComponent onClose={() => setIsOpen(false)} />}
    </>
  );
}
