import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

/** Throws unless the files hold a PEM certificate chain and its private key. */
export function readCertificate(certificatePath: string, keyPath: string) {
  const cert = readFileSync(certificatePath);
  const key = readFileSync(keyPath);
  if (!new X509Certificate(cert).checkPrivateKey(createPrivateKey(key))) {
    throw new Error('The key at keyPath does not match the certificate at certificatePath');
  }
  return { cert, key };
}
