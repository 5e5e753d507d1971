import { MODE_NAMES } from '../../helpers/wording';
import type { Mode, Organization } from '../../services/types';

export const ROLE_NAMES: Record<Organization['role'], string> = {
  admin: 'Admin',
  member: 'Member',
};

export function formatModes(modes: Mode[]): string {
  return modes.map(mode => MODE_NAMES[mode]).join(' and ');
}
