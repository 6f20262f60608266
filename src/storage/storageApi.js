export { createRecords } from './records.js';
export { createTable } from './table.js';
