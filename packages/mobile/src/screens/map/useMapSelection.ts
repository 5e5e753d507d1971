import { useMemo, useState } from 'react';

import { useOrganizationScope } from '../../hooks/useOrganizationScope';
import type { Mode } from '../../services/types';

interface Selection {
  /** The vehicles of a cluster that was opened as a list. A card opens on top of that list. */
  groupVehicleIds: readonly string[] | null;
  selectedVehicleId: string | null;
}

const NO_SELECTION: Selection = { groupVehicleIds: null, selectedVehicleId: null };

export type MapSelection = ReturnType<typeof useMapSelection>;

/** What the sheet shows in place of the list. A change of `mode` clears it. */
export function useMapSelection(mode: Mode) {
  const { vehicles } = useOrganizationScope();
  const [selection, setSelection] = useState(NO_SELECTION);
  const [selectionMode, setSelectionMode] = useState(mode);
  const { selectedVehicleId } = selection;
  const isVehicleDeleted = selectedVehicleId !== null && !vehicles.getRecord(selectedVehicleId);

  if (selectionMode !== mode || isVehicleDeleted) {
    setSelectionMode(mode);
    setSelection(NO_SELECTION);
  }

  const actions = useMemo(
    () => ({
      selectVehicle: (vehicleId: string) =>
        setSelection(previous => ({ ...previous, selectedVehicleId: vehicleId })),
      selectGroup: (groupVehicleIds: readonly string[]) =>
        setSelection({ groupVehicleIds, selectedVehicleId: null }),
      clearSelection: () => setSelection(NO_SELECTION),
      closePanel: () =>
        setSelection(({ groupVehicleIds, selectedVehicleId: vehicleId }) =>
          groupVehicleIds && vehicleId
            ? { groupVehicleIds, selectedVehicleId: null }
            : NO_SELECTION,
        ),
    }),
    [],
  );

  return { ...selection, ...actions, isPanelOpen: selection !== NO_SELECTION };
}
