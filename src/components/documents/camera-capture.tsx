import { useMutation } from '@tanstack/react-query';
import { CameraView, PermissionStatus, useCameraPermissions, type CameraType } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { Banner, Button, ErrorBanner, IconButton, type ButtonProps } from '@/components/ui';
import { LoadingView } from '@/components/common/query-view';
import { SPACE } from '@/constants/tokens';
import { useDevice } from '@/contexts/device';
import { DocumentFrame } from './document-frame';

interface CameraCaptureProps {
  initialFacing: CameraType;
  /** Offered in place of a camera that is denied or broken. */
  galleryAction: ButtonProps;
  onCapture: (uri: string) => void;
  onClose: () => void;
}

/** Asks once. Reads the permission again on return from Settings, where it may have been granted. */
function useCameraAccess(): 'asking' | 'granted' | 'denied' {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);
  if (!permission) return 'asking';
  return permission.status === PermissionStatus.GRANTED ? 'granted' : 'denied';
}

function Viewfinder(props: CameraCaptureProps & { onFailure: () => void }): ReactNode {
  const camera = useRef<CameraView>(null);
  const [facing, setFacing] = useState(props.initialFacing);
  const [isReady, setIsReady] = useState(false);
  const capture = useMutation({
    async mutationFn() {
      const picture = await camera.current?.takePictureAsync();
      if (picture) props.onCapture(picture.uri);
    },
  });
  return (
    <>
      <DocumentFrame>
        <CameraView
          ref={camera}
          facing={facing}
          onCameraReady={() => setIsReady(true)}
          onMountError={props.onFailure}
          style={StyleSheet.absoluteFill}
        />
      </DocumentFrame>
      <ErrorBanner error={capture.error} onRetry={capture.mutate} />
      <View style={styles.controls}>
        <IconButton icon="x" label="Close camera" variant="grey" onPress={props.onClose} />
        <Button
          label="Capture"
          icon="aperture"
          variant="outline"
          isDisabled={!isReady}
          isBusy={capture.isPending}
          onPress={capture.mutate}
          style={styles.shutter}
        />
        <IconButton
          icon="refresh-cw"
          label="Switch camera"
          variant="grey"
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </View>
    </>
  );
}

/** The camera, drawn in the page so that the lock screen covers it. */
export function CameraCapture(props: CameraCaptureProps): ReactNode {
  const device = useDevice();
  const access = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);
  if (access === 'asking') return <LoadingView />;
  if (access === 'granted' && !hasFailed) {
    return <Viewfinder {...props} onFailure={() => setHasFailed(true)} />;
  }
  return (
    <>
      <Banner
        tone="warning"
        icon="camera-off"
        title={hasFailed ? 'The camera did not start' : 'Rumbu cannot use the camera'}
        message="Allow the camera in Settings, or choose a photo from your gallery."
        action={{ label: 'Open Settings', onPress: () => void device.openSystemSettings() }}
      />
      <Button {...props.galleryAction} variant="outline" />
      <Button label="Cancel" variant="text" onPress={props.onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACE[3] },
  shutter: { flex: 1 },
});
