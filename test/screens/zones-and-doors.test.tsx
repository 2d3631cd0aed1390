import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildingRecords,
  fireDoor,
  offices,
  plainDoor,
  stairwell,
  stores,
  tenants,
} from '../support/building-records';
import { buildRecord } from '../support/record-factories';
import { fillField, pressButton, pressButtons, renderPropertyScreen } from '../support/render-app';

const damper = buildRecord('component', { name: 'FD-1', kind: 'Damper' });
const records = {
  ...buildingRecords,
  component: [damper, buildRecord('component', { name: 'FE-1', kind: 'Extinguisher' })],
  measure: [
    buildRecord('measure', { title: 'Closer adjusted', doorId: fireDoor.id }),
    buildRecord('measure', { title: 'Blade cleaned', componentId: damper.id }),
  ],
  inspection: [buildRecord('inspection', { targetType: 'door', targetId: fireDoor.id, result: 'fail' })],
};

function renderOffline(subpath, options = {}) {
  return renderPropertyScreen(subpath, { records, isOnline: false, ...options });
}

describe('zones', () => {
  it('counts the doors and failed checks of a zone', async () => {
    await renderOffline('zones');

    expect(await screen.findByText('2 doors · 1 failed check')).toBeOnTheScreen();
  });

  it('preselects the first unused color', async () => {
    await renderOffline('zones/new');

    expect(await screen.findByRole('radio', { name: '#B7D94C' })).toBeChecked();
  });

  it.each([
    ['2fd0c5', '“Stairwell” already has this colour.'],
    ['blue', 'Enter a code with six characters, such as #5B9DFF.'],
  ])('refuses the color "%s"', async (text, expectedMessage) => {
    await renderOffline('zones/new');

    await fillField('Colour', text);
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('lets an edited zone keep its own color', async () => {
    await renderOffline(`zones/${offices.id}`);
    await pressButton('Edit zone');

    await fillField('Name', 'Studios');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Studios' })).toBeOnTheScreen();
  });

  it('does not offer to change the kind of a zone with doors', async () => {
    await renderOffline(`zones/${offices.id}/edit`);

    await screen.findByLabelText('Name');

    expect(screen.queryByText('Fire compartment')).not.toBeOnTheScreen();
  });

  it('deletes a zone without doors', async () => {
    await renderOffline('zones');
    await pressButton(stores.name);

    await pressButtons('More', 'Delete zone', 'Delete');

    await screen.findByText('Offices');
    await waitFor(() => expect(screen.queryByText(stores.name)).not.toBeOnTheScreen());
  });
});

it.each([
  ['Delete zone', `zones/${stairwell.id}`, /^1 door still uses this zone/],
  ['Delete key group', `key-groups/${tenants.id}`, /^It is the key group of 1 door/],
])('explains offline that a door prevents "%s"', async (actionLabel, subpath, expectedMessage) => {
  await renderOffline(subpath);

  await pressButton('More');
  await pressButton(actionLabel);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

describe('a door', () => {
  it('shows its pair, rating, lock, certificate, measures and failed check', async () => {
    await renderOffline(`doors/${fireDoor.id}`);

    const expectedTexts = [
      'Stairwell',
      'Car park',
      'EI30',
      'Z-1044',
      'Tenants',
      '1 group',
      'Steel door approval',
      'Closer adjusted',
      'Check failed',
    ];
    for (const text of expectedTexts) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('starts in the zone from which it is created', async () => {
    await renderOffline(`zones/${stores.id}`);
    await pressButton('New door');

    await fillField('Door number', 'T77');
    await pressButton('Save');

    expect(await screen.findByText('T77')).toBeOnTheScreen();
  });

  it.each([
    ['one compartment', ['Compartment A: None']],
    ['the same compartment twice', ['Compartment A: None', 'Compartment B: None']],
  ])('cannot have %s', async (_name, fieldLabels) => {
    await renderOffline(`doors/${plainDoor.id}/edit`);
    for (const fieldLabel of fieldLabels) {
      await pressButton(fieldLabel);
      await pressButton('Stairwell');
    }

    await pressButton('Save');

    expect(await screen.findByText('Choose two different compartments, or none.')).toBeOnTheScreen();
  });
});

describe('selected doors', () => {
  it.each([
    [['Access zone', 'Stores'], 'Stores · 1. OG'],
    [['Fire compartments', 'Stairwell', 'Car park'], 'Car park'],
    [['Key group', 'Cleaning'], '2 groups'],
    [['Certificate', 'Steel door approval'], 'Steel door approval'],
  ])('take the choice %j', async (choices, expectedText) => {
    await renderOffline('zones?segment=doors');
    fireEvent(await screen.findByText('T10'), 'longPress');

    await pressButtons('Change', ...choices, 'Apply');

    await screen.findByText('1 door changed.');
    await pressButton('T10');
    expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
  });

  it('include every match after "Select all", also those beyond the first page', async () => {
    const matchingDoors = Array.from({ length: 70 }, () =>
      buildRecord('door', { zoneId: offices.id, room: 'Lab' }),
    );
    await renderOffline('zones?segment=doors', {
      records: { ...records, door: [plainDoor, ...matchingDoors] },
    });
    fireEvent.changeText(await screen.findByRole('searchbox'), 'lab');
    await screen.findByText('70 doors');

    await pressButton('Select');
    await pressButton('Select all');

    expect(await screen.findByText('70 selected')).toBeOnTheScreen();
  });
});

it.each([
  ['New key group', 'key-groups'],
  ['New component', 'zones?segment=components'],
])('lists the record after "%s"', async (actionLabel, subpath) => {
  await renderOffline(subpath);
  await pressButton(actionLabel);

  await fillField('Name', 'North wing');
  await pressButton('Save');

  expect(await screen.findByText('North wing')).toBeOnTheScreen();
});

it('shows only the measures of a component on its screen', async () => {
  await renderOffline(`components/${damper.id}`);

  expect(await screen.findByText('Blade cleaned')).toBeOnTheScreen();
  expect(screen.queryByText('Closer adjusted')).not.toBeOnTheScreen();
});

it.each([
  ['the zone list', 'zones', 'Offices'],
  ['the door list', 'zones?segment=doors', 'T10'],
  ['the locking plan', 'zones?segment=lockingPlan', 'T10'],
  ['the component list', 'zones?segment=components', 'FD-1'],
  ['a key group', `key-groups/${tenants.id}`, 'T10'],
  ['a door', `doors/${fireDoor.id}`, 'Z-1044'],
])('gives a trade member no editing control on %s', async (_name, subpath, loadedText) => {
  await renderOffline(subpath, { role: 'trade' });

  await screen.findByText(loadedText);

  expect(screen.queryByLabelText(/^(New|Edit|Select)/)).not.toBeOnTheScreen();
});
