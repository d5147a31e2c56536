import writeXlsxFile from 'write-excel-file/node';

/** An XLSX file. `sheets` maps each sheet's name to its rows. */
export const createWorkbook = sheets =>
  writeXlsxFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'd-mmm' })),
  ).toBuffer();
