import { useCallback, useMemo, useState } from 'react';

import { useMode } from '../../hooks/useMode';
import { useOrganizationScope } from '../../hooks/useOrganizationScope';
import type { Mode } from '../../services/types';
import type { FleetFilter } from './fleet/snapshots';

interface StoredState {
  filter: FleetFilter;
  /** The vehicles of a cluster that was opened as a list. A card opens on top of that list. */
  groupVehicleIds: readonly string[] | null;
  selectedVehicleId: string | null;
}

const NO_SELECTION = { groupVehicleIds: null, selectedVehicleId: null };

function getInitialState(mode: Mode): StoredState {
  return { filter: { mode, routeId: null, statuses: [] }, ...NO_SELECTION };
}

export type MapState = ReturnType<typeof useMapState>;

/** The map's filter and selection. A change of mode resets both. */
export function useMapState() {
  const { mode } = useMode();
  const { vehicles } = useOrganizationScope();
  const [state, setState] = useState(() => getInitialState(mode));

  if (state.filter.mode !== mode) {
    setState(getInitialState(mode));
  } else if (state.selectedVehicleId !== null && !vehicles.getRecord(state.selectedVehicleId)) {
    // The selected vehicle was deleted.
    setState({ ...state, selectedVehicleId: null });
  }

  const updateState = useCallback((change: Partial<StoredState>) => {
    setState(previous => ({ ...previous, ...change }));
  }, []);

  const actions = useMemo(
    () => ({
      updateFilter: (change: Partial<FleetFilter>) =>
        setState(previous => ({ filter: { ...previous.filter, ...change }, ...NO_SELECTION })),
      clearFilter: () => setState(previous => getInitialState(previous.filter.mode)),
      selectVehicle: (selectedVehicleId: string) => updateState({ selectedVehicleId }),
      selectGroup: (groupVehicleIds: readonly string[]) =>
        updateState({ groupVehicleIds, selectedVehicleId: null }),
      clearSelection: () => updateState(NO_SELECTION),
      closePanel: () =>
        setState(previous =>
          previous.selectedVehicleId === null
            ? { ...previous, ...NO_SELECTION }
            : { ...previous, selectedVehicleId: null },
        ),
    }),
    [updateState],
  );

  return { ...state, ...actions };
}
