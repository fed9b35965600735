import { DEV_CONFIG } from './devConfig.js';

/** The environment with which fault tests and the benchmark start `dist/main.js`. They send no SMS. */
export function createProductionEnvironment(options: {
  databaseUrl: string;
  uploadDirectory: string;
}): Record<string, string> {
  return {
    DATABASE_URL: options.databaseUrl,
    UPLOAD_DIRECTORY: options.uploadDirectory,
    PORT: '0',
    HASH_KEY: DEV_CONFIG.hashKey.toString('hex'),
    CARD_ENCRYPTION_KEY: DEV_CONFIG.cardEncryptionKey.toString('hex'),
    PROXY_HOP_COUNT: '0',
    KANNEL_URL: 'http://127.0.0.1:13013',
    KANNEL_USERNAME: 'unused',
    KANNEL_PASSWORD: 'unused',
    KANNEL_SENDER: 'MohirUsta',
  };
}
