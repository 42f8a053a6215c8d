export { buildStarterCatalog } from './catalog/buildStarterCatalog.js';
export { publishStarterLibrary } from './catalog/publishStarterLibrary.js';
