import { expect, type Locator, type Page, test } from '@playwright/test';

import { signIn } from './support/app';
import { createOrganization, postPositions, type TestPosition } from './support/server';

const OFFLINE_GREY = '#8E8E93';
const WEST_STOP = { name: 'West Gate', lat: 40.7607, lng: -111.8997 };
const EAST_STOP = { name: 'East Gate', lat: 40.7607, lng: -111.871 };
const POSITION = { deviceId: 'Van 7', lat: 40.7607, lng: -111.8882, speedKmh: 36, headingDeg: 90 };

async function openMapWithVan(page: Page, position: Partial<TestPosition> = {}) {
  const organization = await createOrganization({
    stops: [WEST_STOP, EAST_STOP],
    routes: [{ name: 'Crosstown', stops: [WEST_STOP.name, EAST_STOP.name] }],
    vehicles: [{ label: 'Van 7', plate: 'SLC 7007', routes: ['Crosstown'] }],
  });
  await postPositions(organization, [{ ...POSITION, ...position }]);
  await signIn(page, organization.member);
  await page.getByRole('radio', { name: 'Fleet' }).click();
  return organization;
}

function getMarker(page: Page, status: string) {
  return page.getByTestId('map').getByRole('button', { name: `Van 7, ${status}` });
}

async function isCenteredOnLine(marker: Locator, line: Locator): Promise<boolean> {
  const [markerBox, lineBox] = await Promise.all([marker.boundingBox(), line.boundingBox()]);
  if (!markerBox || !lineBox) {
    return false;
  }
  const center = {
    x: markerBox.x + markerBox.width / 2 - lineBox.x,
    y: markerBox.y + markerBox.height / 2 - lineBox.y,
  };
  return line
    .locator('polyline')
    .evaluate((polyline: SVGPolylineElement, point) => polyline.isPointInStroke(point), center);
}

test('a vehicle heading 90 degrees points east on its route line', async ({ page }) => {
  const organization = await openMapWithVan(page);

  await expect(getMarker(page, 'moving')).toHaveCSS('rotate', '90deg');
  const routeLine = page.getByTestId(`route-line-${organization.idsByName.Crosstown}`);
  await expect(routeLine).toBeVisible();
  await expect.poll(() => isCenteredOnLine(getMarker(page, 'moving'), routeLine)).toBe(true);
});

test('the satellite choice holds after a restart', async ({ page }) => {
  await openMapWithVan(page);
  await expect(page.getByTestId('map')).toHaveAttribute('data-map-type', 'standard');

  await page.getByRole('button', { name: 'Show satellite map' }).click();
  await expect(page.getByTestId('map')).toHaveAttribute('data-map-type', 'hybrid');
  await page.reload();

  await expect(page.getByTestId('map')).toHaveAttribute('data-map-type', 'hybrid');
});

test('a vehicle last seen 6 minutes ago is grey and labelled offline', async ({ page }) => {
  await openMapWithVan(page, { secondsAgo: 6 * 60 });

  await expect(getMarker(page, 'offline').locator('circle')).toHaveAttribute('fill', OFFLINE_GREY);
  await expect(page.getByTestId('map').getByText('Van 7 · offline')).toBeVisible();
});

test('a tracker position moves the marker', async ({ page }) => {
  const organization = await openMapWithVan(page, { secondsAgo: 30 });
  const marker = getMarker(page, 'moving');
  // The click waits until the camera is at rest.
  await marker.click({ trial: true });
  const getMarkerX = async () => (await marker.boundingBox())?.x ?? NaN;
  const startX = await getMarkerX();

  await postPositions(organization, [{ ...POSITION, lng: POSITION.lng + 0.003 }]);

  await expect.poll(getMarkerX).toBeGreaterThan(startX + 60);
});

test('a marker opens a card that leads to Vehicle Track', async ({ page }) => {
  await openMapWithVan(page);

  await getMarker(page, 'moving').click();
  await expect(page.getByTestId('vehicle-card')).toContainText('SLC 7007');
  await page.getByRole('button', { name: 'Track vehicle' }).click();

  await expect(page.getByRole('tab', { name: 'Current trip' })).toBeVisible();
});
