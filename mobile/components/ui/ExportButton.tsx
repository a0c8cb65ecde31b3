import { useState, type ReactElement } from 'react';
import { ExportSheet, type ExportProps } from './ExportSheet';
import { IconButton } from './IconButton';

/** For the header band. */
export function ExportButton(props: ExportProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="download-outline" variant="header" label={props.title} onPress={() => setOpen(true)} />
      <ExportSheet {...props} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
