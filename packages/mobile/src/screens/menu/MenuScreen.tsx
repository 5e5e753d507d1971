import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RouteIcon from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { LargeTitle } from '../../components/LargeTitle';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { formatCount, joinDetails } from '../../helpers/wording';
import { useActiveTrips } from '../../hooks/useActiveTrips';
import { useMe } from '../../hooks/useMe';
import { useOrganization } from '../../hooks/useOrganization';
import { usePlatform } from '../../hooks/usePlatform';
import { useRoutes } from '../../hooks/useRoutes';
import { useSites } from '../../hooks/useSites';
import type { TripSummary } from '../../services/types';
import { spacing } from '../../theme';
import { MyAvatar } from './MyAvatar';
import { SignOutRow } from './SignOutRow';

export function MenuScreen() {
  const navigation = useNavigation();
  const { appVersion } = usePlatform().config;
  const me = useMe();
  const organization = useOrganization();
  const routeSummary = useRouteSummary();
  const { data: sites } = useSites();

  return (
    <Screen>
      <ScrollView>
        <LargeTitle title="Menu" />
        <View style={styles.profile}>
          <Card label={`Profile, ${me.name}`} onPress={() => navigation.navigate('Profile')}>
            <MyAvatar size={56} />
            <View style={styles.profileText}>
              <AppText variant="headline" numberOfLines={2}>
                {me.name}
              </AppText>
              <AppText variant="footnote" color="textSecondary">
                View profile
              </AppText>
            </View>
            <Icon icon={ChevronRight} size={18} color="outline" />
          </Card>
        </View>
        <SectionHeader title="Operations" />
        <ListRow
          title="Routes"
          subtitle={routeSummary}
          leading={<IconTile icon={RouteIcon} tone="accent" />}
          onPress={() => navigation.navigate('Routes')}
        />
        <ListRow
          title="Sites"
          subtitle={sites && formatCount(sites.length, 'site')}
          leading={<IconTile icon={Warehouse} tone="accent" />}
          onPress={() => navigation.navigate('Sites')}
        />
        <SectionHeader title="Account" />
        <ListRow
          title="Organization"
          subtitle={organization.name}
          leading={<IconTile icon={Building2} />}
          onPress={() => navigation.navigate('Organization')}
        />
        <ListRow
          title="Settings"
          subtitle="Map, units and notifications"
          leading={<IconTile icon={Settings} />}
          onPress={() => navigation.navigate('Settings')}
        />
        <SignOutRow />
        <AppText variant="footnote" color="textSecondary" align="center" style={styles.version}>
          Waybell {appVersion}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

/** "6 routes · 4 running" */
function useRouteSummary(): string | undefined {
  const { data: routes } = useRoutes();
  const { data: runningRouteIds = [] } = useActiveTrips(selectRouteIds);
  if (!routes) {
    return undefined;
  }
  const runningCount = routes.filter(route => runningRouteIds.includes(route.id)).length;
  return joinDetails(
    formatCount(routes.length, 'route'),
    runningCount > 0 && `${runningCount}\u00A0running`,
  );
}

function selectRouteIds(trips: TripSummary[]): (string | null)[] {
  return [...new Set(trips.map(trip => trip.routeId))];
}

const styles = StyleSheet.create({
  profile: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  profileText: { flex: 1, gap: 2 },
  version: { paddingVertical: spacing.xl },
});
