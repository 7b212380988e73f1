import { KeyObject } from 'node:crypto';
import {
  AuthorityInfoAccessExtension,
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);

// Apple's verifier requires these marker extensions.
const INTERMEDIATE_MARKER = new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL);
const LEAF_MARKER = new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL);
const AUTHORITY_CONSTRAINT = new BasicConstraintsExtension(true);

interface IssuedCertificate {
  subject: string;
  privateKey: Parameters<typeof KeyObject.from>[0];
  der: Buffer;
}

export interface CertificateChain {
  rootCertificate: Buffer;
  /** Leaf, intermediate and root in base64, as in a JWS `x5c` header. */
  x5c: string[];
  signingKey: KeyObject;
}

/** Without `issuer`, the certificate is self-signed. */
async function issueCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: IssuedCertificate,
): Promise<IssuedCertificate> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, true, ['sign']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('9999-12-31'),
    signingAlgorithm: ALGORITHM,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    extensions,
  });
  return { subject, privateKey, der: Buffer.from(certificate.rawData) };
}

/** Returns a chain with the structure of the App Store's. Only `ocspUrl` is named for OCSP. */
export async function generateCertificateChain(ocspUrl?: string): Promise<CertificateChain> {
  const ocspExtensions = ocspUrl ? [new AuthorityInfoAccessExtension({ ocsp: ocspUrl })] : [];
  const root = await issueCertificate('CN=Local Root', [AUTHORITY_CONSTRAINT]);
  const intermediate = await issueCertificate(
    'CN=Local Intermediate',
    [AUTHORITY_CONSTRAINT, INTERMEDIATE_MARKER, ...ocspExtensions],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Local App Store',
    [LEAF_MARKER, ...ocspExtensions],
    intermediate,
  );
  return {
    rootCertificate: root.der,
    x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')),
    signingKey: KeyObject.from(leaf.privateKey),
  };
}
