import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildDocument, DOCUMENT_IDS } from './buildDocument.js';

const OPERATOR = { name: 'Example Wellbeing Ltd', email: 'help@example.com' };

function getDocumentText(documentId, operator) {
  const { sections } = buildDocument(documentId, operator);
  return sections.flatMap(({ paragraphs }) => paragraphs).join('\n');
}

for (const documentId of DOCUMENT_IDS) {
  test(`the ${documentId} document contains the operator's contact address`, () => {
    assert.match(getDocumentText(documentId, OPERATOR), /help@example\.com/);
  });

  test(`the ${documentId} document refers to the store page when no operator is configured`, () => {
    assert.match(getDocumentText(documentId), /to the support address on Leeway’s store page\./);
  });
}

test('the privacy policy names the operator', () => {
  assert.match(getDocumentText('privacy', OPERATOR), /Leeway is run by Example Wellbeing Ltd/);
});

test('buildDocument throws for an unknown documentId', () => {
  assert.throws(() => buildDocument('constructor', OPERATOR), {
    message: 'documentId must be one of help, privacy, terms, received constructor',
  });
});
