import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import https from 'node:https';
import type { TLSSocket } from 'node:tls';
import { CheckError, type Check } from './check';

// certbot renews with a third of the lifetime left, so less than this means that renewal fails.
const MIN_DAYS_LEFT = 10;
const DAY_MS = 86_400_000;

/** Connects as a phone does, so it sees the certificate in use, whether the server's or a proxy's. */
async function checkCertificate(publicUrl: string): Promise<string> {
  const request = https.get(`${publicUrl}/health`);
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  const { valid_to: expiry } = (response.socket as TLSSocket).getPeerCertificate();
  response.destroy();
  const daysLeft = Math.floor((Date.parse(expiry) - Date.now()) / DAY_MS);
  if (daysLeft < MIN_DAYS_LEFT) {
    throw new CheckError(
      `It expires in ${daysLeft} days.`,
      'Run certbot renew, then systemctl reload huacal.',
    );
  }
  if (response.statusCode !== 200) {
    throw new CheckError(
      `It is trusted, but ${publicUrl}/health answered ${response.statusCode}.`,
      'Read journalctl -u huacal. Behind a proxy, check TRUSTED_PROXY and X-Forwarded-Proto.',
    );
  }
  return `${publicUrl} is up, and trusted for ${daysLeft} more days.`;
}

export const createCertificateCheck = (publicUrl: string): Check => ({
  name: 'Certificate',
  run: () => checkCertificate(publicUrl),
  defaultFix:
    "Start the server and open its port. TLS_CERT_FILE, or the proxy, needs a public authority's full chain (fullchain.pem) for the host in PUBLIC_URL.",
});
