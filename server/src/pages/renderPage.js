import { readFileSync } from 'node:fs';

import { DOCUMENT_TITLES } from '@leeway/domain';
import Mustache from 'mustache';

function readTemplate(fileName) {
  return readFileSync(new URL(`templates/${fileName}`, import.meta.url), 'utf8');
}

const LAYOUT = readTemplate('layout.mustache');
const STYLES = readTemplate('styles.css');
const TEMPLATES = {
  document: readTemplate('document.mustache'),
  deletionRequest: readTemplate('deletionRequest.mustache'),
  deletionConfirmation: readTemplate('deletionConfirmation.mustache'),
  deletionResult: readTemplate('deletionResult.mustache'),
};

const PAGE_LABELS = { ...DOCUMENT_TITLES, 'delete-account': 'Delete account' };

/** Returns a page's HTML. view holds pageId, title and the template's values, which are escaped. */
export function renderPage(templateName, view) {
  const links = Object.entries(PAGE_LABELS).map(([id, label]) => ({
    id,
    label,
    isCurrent: id === view.pageId,
  }));
  return Mustache.render(
    LAYOUT,
    { ...view, links },
    { content: TEMPLATES[templateName], styles: STYLES },
  );
}
