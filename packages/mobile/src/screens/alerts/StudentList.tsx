import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import type { Alert } from '../../services/types';
import { createThemedStyles, radii, spacing } from '../../theme';

interface StudentListProps {
  details: Alert['details'];
}

/** The students of a missing exit scan alert. It renders nothing for other alerts. */
export function StudentList({ details }: StudentListProps) {
  const styles = useStyles();
  const { studentRefs, laterScannedStudentRefs = [] } = details;
  if (!studentRefs) {
    return null;
  }
  return (
    <View style={styles.list}>
      {studentRefs.map(studentRef => (
        <View key={studentRef} accessible style={styles.row}>
          <AppText variant="headline" selectable style={styles.reference}>
            {studentRef}
          </AppText>
          {laterScannedStudentRefs.includes(studentRef) ? (
            <Badge label="Scanned later" tone="positive" />
          ) : (
            <Badge label="No exit scan" tone="critical" />
          )}
        </View>
      ))}
      <AppText variant="footnote" color="textSecondary" style={styles.note}>
        Scans can’t show who is on the bus. Only a person walking through it can.
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  reference: { flex: 1 },
  note: { paddingVertical: spacing.md },
}));
