import { buildHelpSections } from './help.js';
import { buildPrivacySections } from './privacy.js';
import { buildTermsSections } from './terms.js';

export const DOCUMENT_TITLES = {
  help: 'Help',
  privacy: 'Privacy policy',
  terms: 'Terms of use',
};

export const DOCUMENT_IDS = Object.keys(DOCUMENT_TITLES);

const SECTION_BUILDERS = {
  help: buildHelpSections,
  privacy: buildPrivacySections,
  terms: buildTermsSections,
};

const DEFAULT_OPERATOR_NAME = 'the publisher named on its store page';
const DEFAULT_OPERATOR_CONTACT = 'the support address on Leeway’s store page';

/**
 * Returns { title, sections: [{ heading, paragraphs }] } as plain text, for the app, the public
 * pages and Health Connect. operator is { name, email }; either field may be missing.
 */
export function buildDocument(documentId, operator) {
  if (!DOCUMENT_IDS.includes(documentId)) {
    throw new RangeError(
      `documentId must be one of ${DOCUMENT_IDS.join(', ')}, received ${documentId}`,
    );
  }
  return {
    title: DOCUMENT_TITLES[documentId],
    sections: SECTION_BUILDERS[documentId]({
      operatorName: operator?.name || DEFAULT_OPERATOR_NAME,
      operatorContact: operator?.email || DEFAULT_OPERATOR_CONTACT,
    }),
  };
}
