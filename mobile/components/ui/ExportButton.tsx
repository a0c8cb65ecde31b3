import { exportFormats, mediaTypes, type ExportFormat } from '@sro/domain/exports/schemas';
import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { downloadTable } from '@/services/api/downloadTable';
import { saveFile } from '@/services/saveFile';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Loading } from './Loading';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  /** Says what the file holds. */
  hint: string;
  /** The start of the file's name. */
  name: string;
  url: string;
  params?: object;
}

/** For the header band. Exports every row that the params match, not only those loaded. */
export function ExportButton({ title, hint, name, url, params }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const { run, busy } = useAction(
    async (format: ExportFormat) => {
      const file = `${name}-${lightFormat(new Date(), 'yyyy-MM-dd')}.${format}`;
      await saveFile(file, mediaTypes[format], await downloadTable(url, params, format));
    },
    { onDone: close },
  );

  return (
    <>
      <IconButton icon="download-outline" variant="header" label={title} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={title} onClose={close}>
        <Text variant="secondary">{hint}</Text>
        {busy ? (
          <Loading />
        ) : (
          exportFormats.map((format) => (
            <Button
              key={format}
              variant="outlined"
              label={t(`common.formats.${format}`)}
              onPress={() => void run(format)}
            />
          ))
        )}
      </Sheet>
    </>
  );
}
