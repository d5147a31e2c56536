type SecretName = 'tokens' | 'deviceKey' | 'pendingSignOuts';

/** The Keychain or Keystore. */
export interface SecretVault {
  read(name: SecretName): Promise<string | null>;
  write(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}
