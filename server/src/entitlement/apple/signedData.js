// @peculiar/x509 throws at import unless the Reflect metadata polyfill has loaded.
import 'reflect-metadata';

import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

import { InvalidReceiptError } from '../storeErrors.js';

// Apple's root also certifies developers' keys. These extensions mark the App Store's own.
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_AUTHORITY_OID = '1.2.840.113635.100.6.2.1';

const headerSchema = z.object({ x5c: z.array(z.base64()).length(3) });

async function isIssuedBy(certificate, issuer, date) {
  return (
    certificate.issuer === issuer.subject &&
    issuer.getExtension(BasicConstraintsExtension)?.ca === true &&
    certificate.verify({ publicKey: issuer.publicKey, date })
  );
}

/** Returns the leaf's key. The root in x5c is the sender's claim, so rootCertificate replaces it. */
async function getTrustedSigningKey({ x5c, signedDate, rootCertificate }) {
  const leaf = new X509Certificate(Buffer.from(x5c[0], 'base64'));
  const intermediate = new X509Certificate(Buffer.from(x5c[1], 'base64'));
  const root = new X509Certificate(rootCertificate);

  const isTrusted =
    (await isIssuedBy(intermediate, root, signedDate)) &&
    (await isIssuedBy(leaf, intermediate, signedDate)) &&
    intermediate.getExtension(INTERMEDIATE_AUTHORITY_OID) !== null &&
    leaf.getExtension(RECEIPT_SIGNING_OID) !== null;
  if (!isTrusted) {
    throw new Error('x5c is not an App Store chain to the pinned root, valid at signedDate');
  }
  return leaf.publicKey.export();
}

/** Returns the payload of a JWS that the App Store signed, or throws InvalidReceiptError. */
export async function verifySignedData(jws, rootCertificate) {
  try {
    const payload = decodeJwt(jws);
    const signingKey = await getTrustedSigningKey({
      x5c: headerSchema.parse(decodeProtectedHeader(jws)).x5c,
      signedDate: z.date().parse(new Date(payload.signedDate)),
      rootCertificate,
    });
    await compactVerify(jws, signingKey, { algorithms: ['ES256'] });
    return payload;
  } catch (error) {
    throw new InvalidReceiptError('jws is not signed by the App Store', { cause: error });
  }
}
