import type { Document } from '@/src/api/generated/types.gen';

import { BLOCK_A_ID, getDemoId } from './demo-ids';
import { renderFirePlan } from './fire-plan-pdf';
import { renderIllustration } from './illustrations';
import { getRelativeDate } from './relative-dates';
import { renderDataSheet } from './sample-pdf';
import type { DemoUsers } from './users';
import { createDocument } from '../api/files';
import type { ApiUser } from '../api/users';

const CERTIFICATE_VALIDITY_DAYS = 1826;

const CERTIFICATES = [
  { title: 'Fire damper FD-2', certificateNo: '26104', rating: 'EI 90-S', daysUntilExpiry: -39 },
  { title: 'Steel door EI30', certificateNo: '27351', rating: 'EI 30', daysUntilExpiry: 30 },
  { title: 'Soft seal system EI90', certificateNo: '31877', rating: 'EI 90', daysUntilExpiry: 1088 },
  { title: 'Pipe collar EI90', certificateNo: '30412', rating: 'EI 90', daysUntilExpiry: 722 },
  { title: 'Timber door EI30', certificateNo: '29560', rating: 'EI 30', daysUntilExpiry: 540 },
];

const PLANS = [
  { title: 'Basement fire plan', floor: '1. UG' },
  { title: 'Ground floor fire plan', floor: 'EG' },
];

const DATA_SHEETS: (Pick<Document, 'type' | 'title' | 'componentId'> & {
  details: Record<string, string>;
})[] = [
  {
    type: 'installation',
    title: 'Alarm system wiring',
    componentId: getDemoId('component', 'Fire alarm panel'),
    details: {
      'Loop 1': '1. UG and EG, 42 detectors',
      'Loop 2': '1. OG to 3. OG, 57 detectors',
      Cable: 'E30, 2 × 0.8 mm',
    },
  },
  {
    type: 'installation',
    title: 'Smoke vent commissioning',
    componentId: getDemoId('component', 'SV-1'),
    details: { 'Opening time': '38 s', 'Free area': '1.2 m²', Result: 'Accepted without defects' },
  },
  {
    type: 'component',
    title: 'Fire damper data sheet',
    componentId: getDemoId('component', 'FD-2'),
    details: { Size: '600 × 400 mm', Actuator: '24 V with spring return', 'Release temperature': '72 °C' },
  },
  {
    type: 'other',
    title: 'Evacuation procedure',
    componentId: null,
    details: {
      'Assembly point': 'Courtyard, by the fountain',
      Wardens: 'Two on each floor',
      Drill: 'Once a year',
    },
  },
];

async function createDemoDocument(
  user: ApiUser,
  fields: Partial<Document> & { title: string },
  content: Buffer,
): Promise<void> {
  await createDocument(user, BLOCK_A_ID, { id: getDemoId('document', fields.title), ...fields }, content);
}

async function seedCertificates(user: ApiUser): Promise<void> {
  for (const { title, certificateNo, rating, daysUntilExpiry } of CERTIFICATES) {
    const issuedOn = getRelativeDate(daysUntilExpiry - CERTIFICATE_VALIDITY_DAYS);
    const expiresOn = getRelativeDate(daysUntilExpiry);
    const content = await renderDataSheet(`Certificate No. ${certificateNo}`, {
      Product: title,
      Manufacturer: 'Muster Brandschutz AG, Musterstrasse 1, 8000 Zürich',
      Classification: rating,
      Application: 'Solid walls and ceilings of at least 150 mm, installed as the manufacturer instructs',
      'Issued on': issuedOn,
      'Valid until': expiresOn,
    });
    await createDemoDocument(
      user,
      { type: 'certificate', title, certificateNo, issuedOn, expiresOn },
      content,
    );
  }
}

export async function seedDocuments({ owner, manager, trade, doorInstaller }: DemoUsers): Promise<void> {
  await seedCertificates(manager);
  for (const { title, floor } of PLANS) {
    await createDemoDocument(owner, { type: 'plan', title }, await renderFirePlan(title, floor));
  }
  for (const { details, ...fields } of DATA_SHEETS) {
    await createDemoDocument(
      trade,
      fields,
      await renderDataSheet(fields.title, { Property: 'Block A', ...details }),
    );
  }
  await createDemoDocument(
    doorInstaller,
    { type: 'installation', title: 'Door closer mounting', mimeType: 'image/jpeg' },
    await renderIllustration('door-closer'),
  );
}
