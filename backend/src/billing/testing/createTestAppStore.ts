import { generateKeyPairSync, type KeyObject, X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';

const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

interface Signer {
  name: string;
  privateKey: KeyObject;
  certificate: X509Certificate;
}

interface TestAppStore {
  rootCertificate: Buffer;
  signTransaction(transaction: Record<string, unknown>): Promise<string>;
}

/** Without `issuer` the certificate is self-signed. */
function issueCertificate(
  name: string,
  extensions: { extname: string; [field: string]: unknown }[],
  issuer?: Signer,
): Signer {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signer = issuer ?? { name, privateKey };
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${signer.name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '21990101000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: signer.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  });
  return { name, privateKey, certificate: new X509Certificate(certificate.getPEM()) };
}

/** Signs transactions with a new certificate chain shaped like Apple's. It names no OCSP responder. */
export function createTestAppStore(): TestAppStore {
  const authorityExtension = { extname: 'basicConstraints', cA: true };
  const root = issueCertificate('Test root', [authorityExtension]);
  const intermediate = issueCertificate(
    'Test intermediate',
    [authorityExtension, { extname: INTERMEDIATE_OID, extn: '0500' }],
    root,
  );
  const leaf = issueCertificate('Test leaf', [{ extname: LEAF_OID, extn: '0500' }], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.raw.toString('base64'),
  );
  return {
    rootCertificate: root.certificate.raw,
    signTransaction: (transaction) =>
      new SignJWT(transaction).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
