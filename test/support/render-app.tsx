import { fireEventAsync, screen } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';

import { ServicesProvider } from '@/src/components/ServicesProvider';

import { buildRecord, TEST_PROPERTY_ID } from './record-factories';
import { createScreenServices } from './screen-services';
import { createSignedInSyncServices } from './test-sync-services';

// Compiling the routes with a cold cache takes longer than a test's timeout, so they load on import.
const routeContext = getMockContext('./app');
routeContext.keys().forEach((routePath) => routeContext(routePath));

/** Renders the real route tree. Rendering again with the returned `services` is an app restart. */
export function renderApp(services, path = '/') {
  const appServices = { ...createScreenServices(), ...services };
  const view = renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesProvider services={appServices}>{children}</ServicesProvider>,
  });
  return { services: appServices, view };
}

/** Renders a screen of "Block A", in which the signed-in user has `role`. `records` have already synced. */
export async function renderPropertyScreen(
  subpath,
  { role = 'owner', trade = null, records = {}, isOnline = true, services = {} } = {},
) {
  const syncServices = await createSignedInSyncServices({
    records: {
      property: [buildRecord('property')],
      ...records,
      membership: [buildRecord('membership', { role, trade }), ...(records.membership ?? [])],
    },
  });
  syncServices.network.setOnline(isOnline);
  return renderApp({ ...syncServices, ...services }, `/properties/${TEST_PROPERTY_ID}/${subpath}`);
}

/** Presses the last match, which is the one in a dialog or sheet when the screen below has the same label. */
export async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await fireEventAsync.press(buttons.at(-1));
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}
