import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

interface PkcePair {
  codeVerifier: string;
  codeChallenge: string;
}

/** Creates an RFC 7636 S256 pair. The verifier is two UUIDs: 72 URL-safe characters with 244 random bits. */
export async function createPkcePair(): Promise<PkcePair> {
  const codeVerifier = randomUUID() + randomUUID();
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return {
    codeVerifier,
    codeChallenge: digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', ''),
  };
}
