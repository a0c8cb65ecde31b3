import { exportFormats, mediaTypes, type ExportFormat } from '@sro/domain/exports/schemas';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { downloadTable } from '@/services/api/downloadTable';
import { saveFile } from '@/services/saveFile';
import { Button } from './Button';
import { Loading } from './Loading';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface ExportProps {
  title: string;
  /** Says what the file holds. */
  hint: string;
  /** The start of the file's name. */
  name: string;
  url: string;
  params?: object;
}

/** Exports every row that the params match, not only those loaded. */
export function ExportSheet({
  title,
  hint,
  name,
  url,
  params,
  visible,
  onClose,
  children,
}: ExportProps & { visible: boolean; onClose: () => void; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { run, busy } = useAction(
    async (format: ExportFormat) => {
      const file = `${name}-${lightFormat(new Date(), 'yyyy-MM-dd')}.${format}`;
      await saveFile(file, mediaTypes[format], await downloadTable(url, params, format));
    },
    { onDone: onClose },
  );

  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <Text variant="secondary">{hint}</Text>
      {children}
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
  );
}
