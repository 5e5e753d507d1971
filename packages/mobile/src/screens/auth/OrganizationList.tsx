import Check from 'lucide-react-native/icons/check';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OrganizationLogo } from '../../components/OrganizationLogo';
import { joinDetails } from '../../helpers/wording';
import type { Organization } from '../../services/types';
import { formatModes, ROLE_NAMES } from './organizationWording';

interface OrganizationListProps {
  organizations: Organization[];
  activeOrganizationId?: string;
  onSelect: (organizationId: string) => void;
}

export function OrganizationList({
  organizations,
  activeOrganizationId,
  onSelect,
}: OrganizationListProps) {
  return organizations.map(({ id, name, logoText, role, modes }) => {
    const isActive = id === activeOrganizationId;
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={joinDetails(ROLE_NAMES[role], formatModes(modes))}
        label={isActive ? `${name}, current organization` : undefined}
        leading={<OrganizationLogo name={name} logoText={logoText} />}
        trailing={isActive && <Icon icon={Check} color="accent" />}
        hasChevron={!isActive}
        onPress={() => onSelect(id)}
      />
    );
  });
}
