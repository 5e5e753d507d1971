import type BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { AppMap, type AppMapHandle } from '../../components/map/AppMap';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Sheet } from '../../components/Sheet';
import { VEHICLE_NOUNS } from '../../helpers/wording';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useMode } from '../../hooks/useMode';
import { useOrganizationScope } from '../../hooks/useOrganizationScope';
import { useRoute } from '../../hooks/useRoute';
import { useVehicles } from '../../hooks/useVehicles';
import type { Vehicle } from '../../services/types';
import { spacing } from '../../theme';
import { FilterChips } from './controls/FilterChips';
import { HeaderScrim } from './controls/HeaderScrim';
import { LocateButton } from './controls/LocateButton';
import { LocationBanner } from './controls/LocationBanner';
import { MapHeader } from './controls/MapHeader';
import { createFilterStore } from './fleet/filterStore';
import { getOverviewCoordinates } from './fleet/overview';
import { useFleetSampler } from './fleet/useFleetSampler';
import { useSosVehicleIds } from './fleet/useSosVehicleIds';
import { RouteLayer } from './layers/RouteLayer';
import { VehicleLayer } from './layers/VehicleLayer';
import { SheetContent } from './sheet/SheetContent';
import { VehicleDetailsProvider } from './sheet/VehicleDetailsProvider';
import { useMapCamera } from './useMapCamera';
import { SHEET_INDEXES, useMapLayout } from './useMapLayout';
import { useMapSelection } from './useMapSelection';
import { useInitialUserPosition, useUserLocation } from './useUserLocation';

function summarizeVehicles(vehicles: Vehicle[]) {
  return { count: vehicles.length, hasPositions: vehicles.some(({ lat }) => lat !== null) };
}

interface FleetMapProps {
  height: number;
}

export function FleetMap({ height }: FleetMapProps) {
  const { vehicles } = useOrganizationScope();
  const vehiclesQuery = useVehicles(summarizeVehicles);
  const { count: vehicleCount, hasPositions = false } = vehiclesQuery.data ?? {};
  const sosVehicleIds = useSosVehicleIds();
  const sampler = useFleetSampler(vehicleCount, sosVehicleIds);
  const { mode } = useMode();
  const filterStore = useMemo(() => createFilterStore(mode), [mode]);
  const filterRouteId = useStore(filterStore, filter => filter.routeId);
  const filterRoute = useRoute(filterRouteId);
  const selection = useMapSelection(mode);
  const { selectedVehicleId, isPanelOpen, selectVehicle, selectGroup, clearSelection } = selection;
  const userLocation = useUserLocation();
  const isMessageShown = vehicleCount === 0 || vehiclesQuery.isLoadingError;
  const layout = useMapLayout(height, !isPanelOpen && !isMessageShown);

  const mapRef = useRef<AppMapHandle>(null);
  const { viewport, camera } = useMapCamera(mapRef, selectedVehicleId);
  const sheetRef = useRef<BottomSheet>(null);
  const sheetPosition = useSharedValue(0);
  const [isSheetRaised, setIsSheetRaised] = useState(false);

  const resetSheet = useCallback(() => {
    Keyboard.dismiss();
    sheetRef.current?.snapToIndex(SHEET_INDEXES.resting);
  }, []);

  const openVehicle = useCallback(
    (vehicleId: string) => {
      selectVehicle(vehicleId);
      camera.followVehicle(vehicleId);
      resetSheet();
    },
    [camera, resetSheet, selectVehicle],
  );

  const openCluster = useCallback(
    (vehicleIds: string[]) => {
      if (!camera.expandCluster(vehicleIds)) {
        selectGroup(vehicleIds);
        resetSheet();
      }
    },
    [camera, resetSheet, selectGroup],
  );

  const getOverview = () =>
    getOverviewCoordinates(vehicles.getRecords(), filterStore.getState(), filterRoute);
  const showOverview = () => camera.showCoordinates(getOverview());
  const showNewOverview = useEffectEvent(showOverview);
  useEffect(() => {
    showNewOverview();
  }, [mode, filterRouteId, hasPositions]);

  // With no vehicle to show, the user's own town is a better start than the whole world.
  useInitialUserPosition(
    viewport !== undefined && !hasPositions && userLocation.isDotVisible,
    camera.showPosition,
  );

  async function showUserPosition() {
    const position = await userLocation.findPosition();
    if (position) {
      camera.showPosition(position);
    }
  }

  // A raised sheet handles the back button itself.
  useAndroidBack(isPanelOpen && !isSheetRaised, selection.closePanel);

  return (
    <>
      {vehicleCount !== undefined && (
        <AppMap
          ref={mapRef}
          accessibilityLabel={`Map of ${VEHICLE_NOUNS[mode].plural}`}
          initialCoordinates={viewport ? [] : getOverview()}
          padding={layout.mapPadding}
          fitInsetBottom={layout.fitInsetBottom}
          showsUserLocation={userLocation.isDotVisible}
          onPress={clearSelection}
          onPanDrag={camera.stopFollowing}
          onViewportChange={camera.storeViewport}
        >
          <RouteLayer
            sampler={sampler}
            mode={mode}
            filterRouteId={filterRouteId}
            selectedVehicleId={selectedVehicleId}
          />
          {viewport && (
            <VehicleLayer
              sampler={sampler}
              filterStore={filterStore}
              viewport={viewport}
              selectedVehicleId={selectedVehicleId}
              onVehiclePress={openVehicle}
              onClusterPress={openCluster}
            />
          )}
        </AppMap>
      )}
      <HeaderScrim height={layout.mapPadding.top + spacing.lg} />
      <View style={[styles.controls, { top: layout.controlsTop }]}>
        <MapHeader onShowAll={hasPositions ? showOverview : undefined} />
        {Boolean(vehicleCount) && (
          <FilterChips sampler={sampler} filterStore={filterStore} onChange={clearSelection} />
        )}
        {userLocation.isBannerVisible && <LocationBanner onDismiss={userLocation.dismissBanner} />}
      </View>
      {userLocation.isEnabled && (
        <LocateButton
          sheetPosition={sheetPosition}
          restingSheetPosition={height - layout.restingSheetHeight}
          restingSheetHeight={layout.restingSheetHeight}
          onPress={() => void showUserPosition()}
        />
      )}
      <Sheet
        ref={sheetRef}
        index={SHEET_INDEXES.resting}
        snapPoints={layout.snapPoints}
        animatedPosition={sheetPosition}
        onChange={index => {
          setIsSheetRaised(index === SHEET_INDEXES.raised);
          if (index !== SHEET_INDEXES.raised) {
            Keyboard.dismiss();
          }
        }}
      >
        <QueryBoundary isCompact query={vehiclesQuery} subject={VEHICLE_NOUNS[mode].plural}>
          {({ count }) => (
            <VehicleDetailsProvider sosVehicleIds={sosVehicleIds}>
              <SheetContent
                key={mode}
                sampler={sampler}
                filterStore={filterStore}
                selection={selection}
                vehicleCount={count}
                onSearchFocus={() => sheetRef.current?.snapToIndex(SHEET_INDEXES.raised)}
                onVehiclePress={openVehicle}
              />
            </VehicleDetailsProvider>
          )}
        </QueryBoundary>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
