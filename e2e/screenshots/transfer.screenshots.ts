import { expect, test } from './fixtures';
import { buildTextFile } from '../support/document-files';
import { chooseFiles, clickButton, clickItem, openProperty } from '../support/page-actions';

test('import', async ({ openDevice, demoUsers, t, saveScreenshot }) => {
  const { page, goOffline } = await openDevice(demoUsers.owner);
  await openProperty(page);
  await clickButton(page, t('common.more'));
  await clickButton(page, t('imports.open'));
  await saveScreenshot(page, 'import-start');

  await chooseFiles(
    page,
    t('imports.chooseFile'),
    buildTextFile('Türliste.csv', [
      'Tür-Nr.;Geschoss;Raum;Feuerwiderstand;Zone;Farbe',
      'T-4.01;4. OG;Atelier;EI30;Ateliers;grau',
      'T-0.01;EG;Main entrance;E30;;rot',
      'T-4.02;4. OG;Lager;EI30;;grau',
      'T-0.02;;;;;',
    ]),
  );
  await expect(page.getByTestId('import-row').first()).toBeVisible();
  await saveScreenshot(page, 'import-doors');
  await clickItem(page, 'Türliste.csv');
  await saveScreenshot(page, 'import-mapping');
  await clickButton(page, t('common.done'));

  await clickButton(page, t('common.back'));
  await page.getByRole('radio', { name: t('imports.kind.lockingPlan') }).click();
  await chooseFiles(
    page,
    t('imports.chooseFile'),
    buildTextFile('Schliessplan.csv', ['Tür;Cleaning;Post', 'T-0.01;.;X', 'T-0.02;X;Z', '9.99;X;.']),
  );
  await expect(page.getByTestId('import-row').first()).toBeVisible();
  await saveScreenshot(page, 'import-locking-plan');
  await goOffline();
  await clickButton(page, t('imports.confirm', { count: 1 }));
  await expect(page.getByText(t('imports.doneTitle'))).toBeVisible();
  await saveScreenshot(page, 'import-done');
});

test('export', async ({ openDevice, demoUsers, t, saveScreenshot }) => {
  const { page, goOffline } = await openDevice(demoUsers.owner);
  await openProperty(page);
  await clickButton(page, t('common.more'));
  await clickButton(page, t('reports.title'));
  await saveScreenshot(page, 'exports-list');

  await page.route('**/exports/logbook*', () => {});
  await page.getByText(t('reports.name.logbook'), { exact: true }).click();
  await saveScreenshot(page, 'export-progress');
  await clickButton(page, t('common.cancel'));

  await goOffline();
  await clickItem(page, t('reports.name.archive'));
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await saveScreenshot(page, 'export-offline');
});
