import { useQuery } from '@tanstack/react-query';

import { Avatar } from '../../components/Avatar';
import { useApi } from '../../hooks/useApi';
import { useMe } from '../../hooks/useMe';
import { getProfilePhotoQuery } from '../../services/profilePhoto';

interface MyAvatarProps {
  size: number;
  /** Shown in place of the stored photo. */
  previewUri?: string;
}

export function MyAvatar({ size, previewUri }: MyAvatarProps) {
  const { name, photoUrl } = useMe();
  const { data: storedUri } = useQuery(getProfilePhotoQuery(useApi(), photoUrl));
  const uri = previewUri ?? storedUri;
  return <Avatar name={name} size={size} source={uri === undefined ? undefined : { uri }} />;
}
