import { mail } from './mail.ts';

export const it = { mail };
