import { mail } from './mail.ts';

export const fr = { mail };
