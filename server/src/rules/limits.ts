export const MAX_NAME_LENGTH = 120;
export const MAX_TITLE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 4000;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_CHECKLIST_ITEM_COUNT = 30;
export const MAX_INTERVAL_COUNT = 60;
export const MAX_MEASURE_PHOTO_COUNT = 20;
export const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;
export const MAX_PUSH_ENTRY_COUNT = 500;
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_EXPANDED_WORKBOOK_BYTES = 60 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 10_000;
export const MAX_IMPORT_COLUMN_COUNT = 300;
export const MAX_REPORT_MEASURE_COUNT = 2000;
/** Days between a soft delete and the purge. */
export const RETENTION_DAYS = 30;
