import { buildRoute, buildSite, buildStop } from '../testing/builders';
import { indexById } from './indexById';
import { filterSitesByMode, filterStopsByMode } from './modeFilters';

const routesById = indexById([
  buildRoute({ id: 'schoolRoute', mode: 'school' }),
  buildRoute({ id: 'fleetRoute', mode: 'fleet' }),
]);

test.each([
  [['schoolRoute'], true],
  [['fleetRoute'], false],
  [['fleetRoute', 'schoolRoute'], true],
  [[], true],
])('a stop on the routes %j is listed in School mode: %s', (routeIds, isListed) => {
  const stops = filterStopsByMode([buildStop({ routeIds })], routesById, 'school');

  expect(stops).toHaveLength(isListed ? 1 : 0);
});

test("a site counts only the mode's vehicles", () => {
  const sites = filterSitesByMode([buildSite({ vehicleIds: ['bus', 'van'] })], ['bus']);

  expect(sites).toMatchObject([{ vehicleIds: ['bus'] }]);
});

test("a site with only the other mode's vehicles is not listed", () => {
  expect(filterSitesByMode([buildSite({ vehicleIds: ['van'] })], ['bus'])).toEqual([]);
});

test('a site without vehicles is listed', () => {
  expect(filterSitesByMode([buildSite()], ['bus'])).toHaveLength(1);
});
