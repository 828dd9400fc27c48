import {
  listBoothGroups,
  listVacantBoothPositions,
} from '../../src/db/floorPlanQueries';
import {
  buildBooth,
  buildExhibitor,
  buildFair,
  FAIR_ID,
} from '../support/factories';
import { openTestDatabase, storeCatalog } from '../support/testDatabase';

async function listGroups(booths, exhibitors) {
  const database = await openTestDatabase();
  await storeCatalog(database, buildFair(), { booths, exhibitors });
  const groups = await listBoothGroups(database.reader, FAIR_ID);
  await database.close();
  return groups;
}

test('exhibitors that share a booth form one group', async () => {
  const booth = buildBooth({ x: 0.25, y: 0 });
  const exhibitors = ['Birch', 'Alder'].map(name =>
    buildExhibitor({ name, boothId: booth.id }),
  );

  expect(await listGroups([booth], exhibitors)).toMatchObject([
    {
      id: booth.id,
      position: { x: 0.25, y: 0 },
      exhibitors: [{ name: 'Alder' }, { name: 'Birch' }],
    },
  ]);
});

test('groups are in natural label order, with unassigned exhibitors last', async () => {
  const booths = ['A10', 'B1', 'A2'].map(label => buildBooth({ label }));
  const exhibitors = [null, null, ...booths.map(booth => booth.id)].map(
    boothId => buildExhibitor({ boothId }),
  );

  const groups = await listGroups(booths, exhibitors);

  expect(groups.map(group => group.label)).toEqual([
    'A2',
    'A10',
    'B1',
    null,
    null,
  ]);
});

test('an empty booth has no group', async () => {
  expect(await listGroups([buildBooth()], [])).toEqual([]);
});

test('vacant positions are those of the pinned booths with no exhibitor', async () => {
  const booths = [0.1, 0.2, null].map(x => buildBooth({ x, y: x }));
  const exhibitors = [buildExhibitor({ boothId: booths[0].id })];
  const database = await openTestDatabase();
  await storeCatalog(database, buildFair(), { booths, exhibitors });

  const positions = await listVacantBoothPositions(database.reader, FAIR_ID);
  await database.close();

  expect(positions).toEqual([{ x: 0.2, y: 0.2 }]);
});
