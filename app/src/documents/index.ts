export { fileRules } from './Attachments';
export { DocumentList, useOpenDocument } from './DocumentList';
export { FileRow } from './FileRow';
export { FileSourceButtons } from './FileSourceButtons';
export { AttachmentsControl, AttachmentsField, DocumentControl, DocumentField } from './fields';
export { RecordDocuments } from './RecordDocuments';
