export * from './buildDocument.js';
