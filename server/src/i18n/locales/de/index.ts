import { mail } from './mail.ts';

export const de = { mail };
