import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { verifySignedData } from '../../src/entitlement/apple/signedData.js';
import { InvalidReceiptError } from '../../src/entitlement/storeErrors.js';
import { createAppleSigner, EXTENSIONS } from './appleSigner.js';

const PAYLOAD = { productId: 'leeway.plus.monthly', signedDate: Date.parse('2024-06-01') };

const trustedSigner = await createAppleSigner();
const forgedSigner = await createAppleSigner();

function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

async function assertRefused(jws, { rootCertificate } = trustedSigner) {
  await assert.rejects(verifySignedData(jws, rootCertificate), InvalidReceiptError);
}

test('the pinned root has the fingerprint of Apple Root CA G3', async () => {
  const rootUrl = new URL('../../src/entitlement/apple/AppleRootCA-G3.pem', import.meta.url);

  const { fingerprint256 } = new X509Certificate(await readFile(rootUrl));

  assert.equal(
    fingerprint256.replaceAll(':', ''),
    '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179',
  );
});

test('verifySignedData returns the payload for a chain to the pinned root', async () => {
  const jws = await trustedSigner.signPayload(PAYLOAD);

  assert.deepEqual(await verifySignedData(jws, trustedSigner.rootCertificate), PAYLOAD);
});

test('verifySignedData accepts a leaf that expired after signedDate', async () => {
  const signer = await createAppleSigner({ leaf: { notAfter: new Date('2024-06-02') } });
  const jws = await signer.signPayload(PAYLOAD);

  assert.deepEqual(await verifySignedData(jws, signer.rootCertificate), PAYLOAD);
});

const FORGED_CHAINS = {
  'its own root': forgedSigner.x5c,
  'the pinned root appended': [...forgedSigner.x5c.slice(0, 2), trustedSigner.x5c[2]],
  'a forged leaf under the real intermediate': [forgedSigner.x5c[0], ...trustedSigner.x5c.slice(1)],
  'the real chain': trustedSigner.x5c,
  'no chain': undefined,
};

for (const [description, x5c] of Object.entries(FORGED_CHAINS)) {
  test(`verifySignedData refuses a forged signature with ${description}`, async () => {
    await assertRefused(await forgedSigner.signPayload(PAYLOAD, { x5c }));
  });
}

const DEFECTIVE_CHAINS = {
  'a leaf without the receipt signing extension': { leaf: { extensions: [] } },
  'a leaf that expired before signedDate': { leaf: { notAfter: new Date('2024-05-31') } },
  'an expired intermediate': { intermediate: { notAfter: new Date('2024-05-31') } },
  'an intermediate without the Apple extension': {
    intermediate: { extensions: [EXTENSIONS.certificateAuthority] },
  },
  'an intermediate that is not a certificate authority': {
    intermediate: { extensions: [EXTENSIONS.appleIntermediate] },
  },
};

for (const [description, overrides] of Object.entries(DEFECTIVE_CHAINS)) {
  test(`verifySignedData refuses ${description}`, async () => {
    const signer = await createAppleSigner(overrides);

    await assertRefused(await signer.signPayload(PAYLOAD), signer);
  });
}

test('verifySignedData refuses an altered payload', async () => {
  const [header, , signature] = (await trustedSigner.signPayload(PAYLOAD)).split('.');
  const payload = encodeSegment({ ...PAYLOAD, productId: 'leeway.plus.annual' });

  await assertRefused(`${header}.${payload}.${signature}`);
});

test('verifySignedData refuses the algorithm "none"', async () => {
  const header = encodeSegment({ alg: 'none', x5c: trustedSigner.x5c });

  await assertRefused(`${header}.${encodeSegment(PAYLOAD)}.`);
});

test('verifySignedData refuses a payload without signedDate', async () => {
  await assertRefused(await trustedSigner.signPayload({ productId: 'leeway.plus.monthly' }));
});
