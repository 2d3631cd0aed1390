import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildingRecords, buildLargeBuildingRecords } from '../support/building-records';
import { pressButton, renderPropertyScreen } from '../support/render-app';

const SUBPATH = 'zones?segment=lockingPlan';
const MAX_MOUNTED_CELL_COUNT = 400;

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

function scrollMatrix(testId, contentOffset) {
  fireEvent.scroll(screen.getByTestId(testId), {
    nativeEvent: {
      contentOffset: { x: 0, y: 0, ...contentOffset },
      contentSize: { width: 2874, height: 120_060 },
      layoutMeasurement: { width: 348, height: 844 },
    },
  });
}

it('shows own, granted and revoked access', async () => {
  await renderPropertyScreen(SUBPATH, { records: buildingRecords });

  const cells = await screen.findAllByLabelText(/ open/);

  expect(cells.map((cell) => cell.props['aria-label'])).toEqual([
    'Cleaning does not open T2',
    'Tenants opens T2',
    'Cleaning does not open T10',
    'Tenants opens T10',
  ]);
});

it('saves each of two quick taps in edit mode', async () => {
  await renderPropertyScreen(SUBPATH, { records: buildingRecords, isOnline: false });
  await pressButton('Edit access');

  fireEvent.press(await screen.findByLabelText('Cleaning opens T2'));
  fireEvent.press(screen.getByLabelText('Tenants opens T10'));

  await waitFor(() => expect(screen.getByLabelText('Tenants opens T10')).not.toBeChecked());
  expect(screen.getByLabelText('Cleaning opens T2')).toBeChecked();
});

it("explains that a door's own key group keeps its access", async () => {
  await renderPropertyScreen(SUBPATH, { records: buildingRecords });
  await pressButton('Edit access');

  fireEvent.press(await screen.findByLabelText('Tenants opens T2'));

  expect(await screen.findByText(/so it always has access/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Tenants opens T2')).toBeChecked();
});

describe('with 2,000 doors and 60 key groups', () => {
  it('mounts a bounded number of cells before and after scrolling both ways', async () => {
    await renderPropertyScreen(SUBPATH, { records: buildLargeBuildingRecords() });
    await screen.findByLabelText('K1 does not open T1');
    expect(screen.getAllByLabelText(/ open /).length).toBeLessThan(MAX_MOUNTED_CELL_COUNT);

    scrollMatrix('matrix-columns', { x: 2526 });
    scrollMatrix('matrix-rows', { y: 60_000 });

    await screen.findAllByLabelText(/^K60 does not open T\d{3,4}$/);
    expect(screen.getAllByLabelText(/ open /).length).toBeLessThan(MAX_MOUNTED_CELL_COUNT);
  });

  it('queries only the accesses of the doors near the viewport', async () => {
    const { services } = await renderPropertyScreen('zones', { records: buildLargeBuildingRecords() });
    const executeStatement = jest.spyOn(await services.openSqliteConnection(), 'executeStatement');

    fireEvent.press(await screen.findByText('Locking plan'));

    await screen.findByLabelText('K1 does not open T1');
    const queriedDoorIds = executeStatement.mock.calls
      .filter(([statement]) => statement.includes('"key_group_id" from "key_group_accesses"'))
      .flatMap(([, [doorIdsJson]]) => JSON.parse(doorIdsJson));
    expect(queriedDoorIds).toHaveLength(25);
  });
});
