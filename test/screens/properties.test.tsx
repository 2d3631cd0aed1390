import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildOtherMember } from '../support/member-factories';
import { buildRecord, TEST_PROPERTY_ID } from '../support/record-factories';
import { fillField, pressButton, renderApp, renderPropertyScreen } from '../support/render-app';
import { createSignedInSyncServices } from '../support/test-sync-services';

describe('property list', () => {
  const invitation = {
    membershipId: randomUUID(),
    propertyName: 'Lindenhof',
    inviterName: 'Beat Frei',
    role: 'trade',
    trade: 'doors',
    invitedAt: '2027-01-04T08:00:00.000Z',
  };

  it('opens the cached properties without a connection', async () => {
    const services = await createSignedInSyncServices({
      records: { property: [buildRecord('property')], membership: [buildRecord('membership')] },
    });
    services.network.setOnline(false);

    renderApp(services);

    expect(await screen.findByText('Block A')).toBeOnTheScreen();
  });

  it('shows the creator of an offline property as its owner', async () => {
    const { services } = renderApp(await createSignedInSyncServices());
    await pressButton('New property');
    await act(async () => services.network.setOnline(false));

    await fillField('Name', 'Block B');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Block B/ })).toHaveTextContent(/Owner/);
  });

  it.each([
    ['accept', ['Accept']],
    ['decline', ['Decline', 'Decline']],
  ])('sends %s for an invitation', async (action, buttonNames) => {
    const route = `POST /invitations/${invitation.membershipId}/${action}`;
    const { services } = renderApp(await createSignedInSyncServices({ invitations: [invitation] }));
    services.network.interceptRoute(route, () => ({ status: 204 }));

    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }

    await waitFor(() => expect(services.network.listRequests(route)).toHaveLength(1));
  });
});

describe('property form', () => {
  it.each([
    ['   ', 'This is required.'],
    ['x'.repeat(121), 'Use at most 120 characters.'],
  ])('shows an error for an invalid name (%#)', async (name, expectedMessage) => {
    await renderPropertyScreen('edit');

    await fillField('Name', name);
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('creates one property when Save is pressed twice', async () => {
    renderApp(await createSignedInSyncServices(), '/properties/new');
    await fillField('Name', 'Block B');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    expect(await screen.findAllByRole('button', { name: /Block B/ })).toHaveLength(1);
  });

  it('saves an edited address', async () => {
    const { services } = await renderPropertyScreen('edit');

    await fillField('Address', ' Musterstrasse 12 ');
    await pressButton('Save');

    await waitFor(() =>
      expect(services.server.findRecord(TEST_PROPERTY_ID).addressLine).toBe('Musterstrasse 12'),
    );
  });

  it('keeps the input when discarding is cancelled', async () => {
    await renderPropertyScreen('edit');
    await fillField('Name', 'Block B');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Block B');
  });

  it('is not available to a trade member', async () => {
    await renderPropertyScreen('edit', { role: 'trade' });

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });
});

describe('leaving and deleting', () => {
  it('removes a deleted property from the list', async () => {
    await renderPropertyScreen('details');

    await pressButton('Delete property');
    await pressButton('Delete');

    expect(await screen.findByText('No properties yet')).toBeOnTheScreen();
  });

  it('has no delete button for a manager', async () => {
    await renderPropertyScreen('details', { role: 'manager' });

    await screen.findByRole('button', { name: 'Edit property' });

    expect(screen.queryByRole('button', { name: 'Delete property' })).not.toBeOnTheScreen();
  });

  it('lets an owner leave when there is another owner', async () => {
    await renderPropertyScreen('measures', {
      isOnline: false,
      records: { membership: [buildOtherMember({ role: 'owner' })] },
    });

    await pressButton('More');
    await pressButton('Leave property');
    await pressButton('Leave property');

    expect(await screen.findByText('No properties yet')).toBeOnTheScreen();
  });

  it('blocks an owner from leaving while the other owner has not accepted', async () => {
    await renderPropertyScreen('measures', {
      records: { membership: [buildOtherMember({ role: 'owner', acceptedAt: null })] },
    });

    await pressButton('More');
    await pressButton('Leave property');

    expect(await screen.findByText('You are the only owner')).toBeOnTheScreen();
  });
});

describe('members', () => {
  const member = buildOtherMember();
  const records = { membership: [member] };

  it('lists an invitation that was written offline', async () => {
    await renderPropertyScreen('members', { isOnline: false });

    await pressButton('Invite member');
    await fillField('E-mail address', ' Carla@Example.test ');
    await pressButton('Send invitation');

    expect(await screen.findByRole('button', { name: /carla@example.test/ })).toHaveTextContent(/Pending/);
  });

  it('refuses to invite an existing member', async () => {
    await renderPropertyScreen('members/new', { records });

    await fillField('E-mail address', 'BEAT@example.test');
    await pressButton('Send invitation');

    expect(await screen.findByText(/already a member/)).toBeOnTheScreen();
  });

  it('changes a role', async () => {
    const { services } = await renderPropertyScreen(`members/${member.id}`, { records });

    await pressButton('Viewer');
    await pressButton('Save');

    await waitFor(() => expect(services.server.findRecord(member.id).role).toBe('viewer'));
  });

  it('refuses to demote the last owner', async () => {
    await renderPropertyScreen('members');
    await pressButton(/Anna Keller/);

    await pressButton('Manager');
    await pressButton('Save');

    expect(await screen.findByText(/A property needs an owner/)).toBeOnTheScreen();
  });

  it('does not offer the owner role to a manager', async () => {
    await renderPropertyScreen('members/new', { role: 'manager' });

    await screen.findByRole('button', { name: 'Viewer' });

    expect(screen.queryByRole('button', { name: 'Owner' })).not.toBeOnTheScreen();
  });

  it('removes a member from the list', async () => {
    await renderPropertyScreen('members', { records, isOnline: false });
    await pressButton(/Beat Frei/);

    await pressButton('Remove member');
    await pressButton('Remove member');

    await screen.findByText('Anna Keller (you)');
    await waitFor(() => expect(screen.queryByText('Beat Frei')).not.toBeOnTheScreen());
  });
});
