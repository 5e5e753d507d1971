import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useToast } from '../../components/Toast';
import { useOrganizationScope } from '../../hooks/useOrganizationScope';
import { usePlatform } from '../../hooks/usePlatform';
import { useSessionManager } from '../../hooks/useSessionManager';
import {
  MAX_PHOTO_SIZE_BYTES,
  type PhotoSource,
  type PickedPhoto,
} from '../../platform/photoPicker/types';
import { getProfilePhotoQuery, uploadProfilePhoto } from '../../services/profilePhoto';

export const UPLOAD_FAILURE_MESSAGE = 'The photo didn’t upload, so nothing has changed.';

const SOURCE_ERRORS = {
  camera: {
    denied: 'Waybell isn’t allowed to use the camera.',
    unavailable: 'The camera isn’t available on this phone.',
    alternative: { source: 'gallery', label: 'Use gallery' },
  },
  gallery: {
    denied: 'Waybell isn’t allowed to open your photos.',
    unavailable: 'That photo couldn’t be opened.',
    alternative: { source: 'camera', label: 'Use camera' },
  },
} as const;

/** Picks a photo and uploads it. The stored photo changes only after the server accepts the new one. */
export function usePhotoUpload() {
  const { config, photoPicker } = usePlatform();
  const { api, authorize, queryClient } = useOrganizationScope();
  const sessionManager = useSessionManager();
  const navigation = useNavigation();
  const showToast = useToast();
  const [progress, setProgress] = useState(0);

  const upload = useMutation({
    mutationFn: (photo: PickedPhoto) => {
      setProgress(0);
      const { serverUrl } = config;
      return uploadProfilePhoto({ serverUrl, authorize, photo, onProgress: setProgress });
    },
    onSuccess: async ({ id, photoUrl }) => {
      // Loading it first keeps the avatar from flashing the initials.
      await queryClient.prefetchQuery(getProfilePhotoQuery(api, photoUrl));
      sessionManager.updateMe(id, { photoUrl });
      showToast({ message: 'Photo updated' });
    },
    onError: () => {
      if (!navigation.isFocused()) {
        showToast({ message: UPLOAD_FAILURE_MESSAGE });
      }
    },
  });

  const pickAndUploadPhoto = async (source: PhotoSource) => {
    const result = await photoPicker.pickPhoto(source);
    if (result.status === 'picked' && result.photo.sizeBytes > MAX_PHOTO_SIZE_BYTES) {
      showToast({ message: 'That photo is over 2 MB. Choose another one.' });
    } else if (result.status === 'picked') {
      upload.mutate(result.photo);
    } else if (result.status !== 'cancelled') {
      const { alternative, [result.status]: message } = SOURCE_ERRORS[source];
      const onPress = () => void pickAndUploadPhoto(alternative.source);
      showToast({ message, action: { label: alternative.label, onPress } });
    }
  };

  return {
    pickAndUploadPhoto,
    progress,
    uploadingPhoto: upload.isPending ? upload.variables : undefined,
    retryUpload: upload.isError ? () => upload.mutate(upload.variables) : undefined,
  };
}
