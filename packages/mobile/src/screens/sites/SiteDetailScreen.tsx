import { DetailSkeleton } from '../../components/DetailSkeleton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RemovedState } from '../../components/RemovedState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSites } from '../../hooks/useSites';
import type { RootScreenProps } from '../../navigation/types';
import { SiteDetail } from './SiteDetail';

export function SiteDetailScreen({ route: { params } }: RootScreenProps<'SiteDetail'>) {
  const sitesQuery = useSites();
  const site = sitesQuery.data?.find(({ id }) => id === params.siteId);
  return (
    <Screen>
      <ScreenHeader title={site?.name ?? 'Site'} subtitle={site && 'Site'} />
      <QueryBoundary query={sitesQuery} subject="this site" skeleton={<DetailSkeleton />}>
        {() => (site ? <SiteDetail key={site.id} site={site} /> : <RemovedState noun="site" />)}
      </QueryBoundary>
    </Screen>
  );
}
