export const isZip = (bytes: Buffer) => bytes.toString('hex', 0, 4) === '504b0304';

/** The container of `.xls` files, and of any workbook that has a password. */
const isCompoundFile = (bytes: Buffer) => bytes.toString('hex', 0, 4) === 'd0cf11e0';

export const isWorkbook = (bytes: Buffer) => isZip(bytes) || isCompoundFile(bytes);
