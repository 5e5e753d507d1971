import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { type Option, OptionSheet } from '../../components/OptionSheet';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import type { PhotoSource } from '../../platform/photoPicker/types';
import { createThemedStyles, PRESSED_OPACITY, radii, spacing } from '../../theme';
import { MyAvatar } from './MyAvatar';
import { UploadProgress } from './UploadProgress';
import { UPLOAD_FAILURE_MESSAGE, usePhotoUpload } from './usePhotoUpload';

const SOURCE_OPTIONS: Option<PhotoSource>[] = [
  {
    value: 'camera',
    label: 'Camera',
    description: 'Take a new photo',
    leading: <IconTile icon={Camera} tone="accent" />,
  },
  {
    value: 'gallery',
    label: 'Gallery',
    description: 'Choose one of your photos',
    leading: <IconTile icon={Images} tone="accent" />,
  },
];

export function ProfilePhotoEditor() {
  const styles = useStyles();
  const { isOnline } = useConnectionStatus();
  const { pickAndUploadPhoto, progress, uploadingPhoto, retryUpload } = usePhotoUpload();
  const [isSourceSheetVisible, setIsSourceSheetVisible] = useState(false);
  const canChangePhoto = isOnline && !uploadingPhoto;

  return (
    <>
      <Pressable
        role="button"
        aria-label="Change photo"
        disabled={!canChangePhoto}
        onPress={() => setIsSourceSheetVisible(true)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <View>
          <MyAvatar size={104} previewUri={uploadingPhoto?.uri} />
          {canChangePhoto && (
            <View style={styles.cameraBadge}>
              <Icon icon={Camera} size={16} color="onAccent" />
            </View>
          )}
        </View>
      </Pressable>
      {uploadingPhoto && <UploadProgress fraction={progress} />}
      {!isOnline && !uploadingPhoto && (
        <AppText variant="footnote" color="textSecondary" align="center">
          You can change your photo when you’re back online.
        </AppText>
      )}
      {retryUpload && (
        <Notice
          tone="critical"
          message={UPLOAD_FAILURE_MESSAGE}
          action={isOnline ? { label: 'Retry', onPress: retryUpload } : undefined}
        />
      )}
      <OptionSheet
        title="Profile photo"
        isVisible={isSourceSheetVisible}
        isSelectionDeferred
        options={SOURCE_OPTIONS}
        onSelect={source => void pickAndUploadPhoto(source)}
        onClose={() => setIsSourceSheetVisible(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignSelf: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  cameraBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.canvas,
    backgroundColor: colors.accent,
  },
}));
