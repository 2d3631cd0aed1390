import { mail } from './mail.ts';
import { reports } from './reports.ts';

export const it = { mail, reports };
