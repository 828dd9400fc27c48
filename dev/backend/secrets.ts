import { randomBytes } from 'node:crypto';

export interface Secrets {
  jwtSecret: string;
  adminToken: string;
}

export function generateSecrets(): Secrets {
  return {
    jwtSecret: randomBytes(32).toString('hex'),
    adminToken: randomBytes(32).toString('hex'),
  };
}
