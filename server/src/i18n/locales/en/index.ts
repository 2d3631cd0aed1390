import { mail } from './mail.ts';

export const en = { mail };
