import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { formatWeekdays } from '../../helpers/time';
import { joinDetails } from '../../helpers/wording';
import { useFormatters } from '../../hooks/useFormatters';
import type { TimetableRun } from './timetable';

interface RunRowProps {
  routeId: string;
  run: TimetableRun;
}

export const RunRow = memo(function RunRow({ routeId, run }: RunRowProps) {
  const navigation = useNavigation();
  const { formatPlannedTimeRange } = useFormatters();
  return (
    <ListRow
      title={run.runName}
      subtitle={joinDetails(
        formatWeekdays(run.days),
        formatPlannedTimeRange(run.startTime, run.endTime),
      )}
      leading={<IconTile icon={Clock} />}
      onPress={() => navigation.navigate('RunDetail', { routeId, runId: run.runId })}
    />
  );
});
