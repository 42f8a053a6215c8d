import 'reflect-metadata';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);

export const EXTENSIONS = {
  certificateAuthority: new BasicConstraintsExtension(true),
  appleIntermediate: new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL),
  appleReceiptSigning: new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL),
};

/** Without issuer, the certificate is self-signed. */
async function issueCertificate({ subject, issuer, extensions, notAfter = new Date('2100') }) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020'),
    notAfter,
    extensions,
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: ALGORITHM,
  });
  return { certificate, privateKey: keys.privateKey };
}

/** Generates a chain in the shape of Apple's. overrides replaces options of either certificate. */
export async function createAppleSigner(overrides = {}) {
  const root = await issueCertificate({
    subject: 'CN=Test Root',
    extensions: [EXTENSIONS.certificateAuthority],
  });
  const intermediate = await issueCertificate({
    subject: 'CN=Test Intermediate',
    issuer: root,
    extensions: [EXTENSIONS.certificateAuthority, EXTENSIONS.appleIntermediate],
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate({
    subject: 'CN=Test Receipt Signing',
    issuer: intermediate,
    extensions: [EXTENSIONS.appleReceiptSigning],
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    x5c,
    rootCertificate: root.certificate.toString('pem'),
    signPayload: (payload, header = {}) =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: 'ES256', x5c, ...header })
        .sign(leaf.privateKey),
  };
}
