import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const OPENSSL_COMMAND =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=crewlight-test -addext subjectAltName=IP:127.0.0.1';

/** Generates a self-signed certificate for 127.0.0.1 in a temporary directory. */
export function generateCertificate() {
  const directory = mkdtempSync(path.join(tmpdir(), 'crewlight-tls-'));
  const certPath = path.join(directory, 'cert.pem');
  const keyPath = path.join(directory, 'key.pem');
  execFileSync(
    'openssl',
    [...OPENSSL_COMMAND.split(' '), '-out', certPath, '-keyout', keyPath],
    { stdio: 'pipe' },
  );
  return {
    certPath,
    keyPath,
    cert: readFileSync(certPath),
    key: readFileSync(keyPath),
    removeFiles: () => rmSync(directory, { recursive: true }),
  };
}
