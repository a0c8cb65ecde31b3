import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';

/** The options follow the file, as some clients send them. */
export function importForm(content, options = {}) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'upload');
  for (const [name, value] of Object.entries(options)) {
    form.append(name, typeof value === 'object' ? JSON.stringify(value) : String(value));
  }
  return form;
}

export function zipOf(parts) {
  const zip = new ZipFile();
  for (const [path, content] of Object.entries(parts)) zip.addBuffer(Buffer.from(content), path);
  zip.end();
  return buffer(zip.outputStream);
}

/** The least that makes a workbook, around these rows of XML. */
export const workbookOf = (rowsXml) =>
  zipOf({
    'xl/workbook.xml': '<workbook><sheets><sheet name="Prices" r:id="1"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels': '<Relationships><Relationship Id="1" Target="/xl/prices.xml"/></Relationships>',
    'xl/prices.xml': `<x:worksheet><x:sheetData>${rowsXml}</x:sheetData></x:worksheet>`,
  });
