import { SectionHeader } from '../../../components/SectionHeader';
import { useExpandableRows } from '../../../hooks/useExpandableRows';
import type { VehicleRun } from '../../../services/types';
import { VehicleRunRow } from './VehicleRunRow';

interface OtherRunsProps {
  title: string;
  runs: readonly VehicleRun[];
}

export function OtherRuns({ title, runs }: OtherRunsProps) {
  const rows = useExpandableRows(runs, run => (
    <VehicleRunRow key={`${run.runId}:${run.serviceDate}`} run={run} />
  ));
  if (runs.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      {rows}
    </>
  );
}
