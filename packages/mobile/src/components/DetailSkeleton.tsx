import { radii } from '../theme';
import { ListSkeleton } from './ListSkeleton';
import { Skeleton } from './Skeleton';

/** The placeholder for a screen with a map above its rows. */
export function DetailSkeleton() {
  return (
    <ListSkeleton rowCount={5}>
      <Skeleton height={210} radius={radii.card} />
      <Skeleton height={68} radius={radii.card} />
    </ListSkeleton>
  );
}
