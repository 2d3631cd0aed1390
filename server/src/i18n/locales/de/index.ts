import { mail } from './mail.ts';
import { reports } from './reports.ts';

export const de = { mail, reports };
