import { memo, useState } from 'react';

import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';
import { RouteBadge } from './RouteBadge';
import { useRoutes } from '../hooks/useRoutes';

const ALL_ROUTES_OPTION = { value: null, label: 'All routes' };

interface RouteFilterChipProps {
  routeId: string | null;
  onChange: (routeId: string | null) => void;
  isFloating?: boolean;
}

export const RouteFilterChip = memo(function RouteFilterChip({
  routeId,
  onChange,
  isFloating,
}: RouteFilterChipProps) {
  const routes = useRoutes().data ?? [];
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const selectedRoute = routes.find(route => route.id === routeId);
  if (routes.length === 0 && routeId === null) {
    return null;
  }

  return (
    <>
      <Chip
        isFloating={isFloating}
        hasMenu
        label={selectedRoute?.name ?? ALL_ROUTES_OPTION.label}
        isSelected={routeId !== null}
        onPress={() => setIsPickerVisible(true)}
      />
      <OptionSheet<string | null>
        isVisible={isPickerVisible}
        title="Route"
        options={[
          ALL_ROUTES_OPTION,
          ...routes.map(route => ({
            value: route.id,
            label: route.name,
            leading: <RouteBadge route={route} />,
          })),
        ]}
        selectedValue={routeId}
        onSelect={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
});
