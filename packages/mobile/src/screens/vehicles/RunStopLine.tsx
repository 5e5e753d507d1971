import { StopLine } from '../../components/stopLine/StopLine';
import { buildPlannedStopItems } from '../../components/stopLine/stopLineItems';
import { useFormatters } from '../../hooks/useFormatters';
import { useStopsById } from '../../hooks/useStopsById';
import type { VehicleRun } from '../../services/types';

interface RunStopLineProps {
  run: VehicleRun;
}

export function RunStopLine({ run }: RunStopLineProps) {
  const { formatTime } = useFormatters();
  const stopsById = useStopsById();
  const stops = run.stops.map(({ stopId, plannedAt }) => ({ stopId, time: formatTime(plannedAt) }));
  return <StopLine items={buildPlannedStopItems(stops, stopsById)} />;
}
