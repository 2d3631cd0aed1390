import { screen } from '@testing-library/react-native';

import { buildRecord } from '../support/record-factories';
import { pressButton, renderPropertyScreen } from '../support/render-app';

const records = {
  measure: [
    buildRecord('measure', { title: 'Cable seal', trade: 'electrical', status: 'done', floor: '1. UG' }),
    buildRecord('measure', { title: 'Pipe collar', trade: 'hvac', status: 'defective', floor: 'EG' }),
  ],
};

it('shows the empty state when the property has no measures', async () => {
  await renderPropertyScreen('measures');

  expect(await screen.findByText('No measures yet')).toBeOnTheScreen();
});

it.each([
  ['Trade', 'HVAC'],
  ['Status', 'Defective'],
  ['Floor', 'EG'],
])('lists only the matching measure when the filter %s is %s', async (filterLabel, optionLabel) => {
  await renderPropertyScreen('measures', { records });

  await pressButton(filterLabel);
  await pressButton(optionLabel);

  await screen.findByText('1 measure');
  expect(screen.getByText('Pipe collar')).toBeOnTheScreen();
  expect(screen.queryByText('Cable seal')).not.toBeOnTheScreen();
});

it('clears a filter that matches nothing', async () => {
  await renderPropertyScreen('measures', { records });
  await pressButton('Status');
  await pressButton('Planned');

  await pressButton('Clear filters');

  expect(await screen.findByText('2 measures')).toBeOnTheScreen();
});

it('has no create button for a viewer', async () => {
  await renderPropertyScreen('measures', { role: 'viewer', records });

  await screen.findByText('Cable seal');

  expect(screen.queryByRole('button', { name: 'New measure' })).not.toBeOnTheScreen();
});
