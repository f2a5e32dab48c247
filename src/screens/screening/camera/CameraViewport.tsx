import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { convertToPreviewBox } from '../../../domain/faceTracking';
import type { Size } from '../../../domain/geometry';
import type { CameraHandle } from '../../../services/device/camera';
import { useDevice } from '../../../services/device/DeviceContext';
import { cameraColors } from '../../../styles/screeningColors';
import { radius, spacing } from '../../../styles/tokens';
import { MuteButton } from '../components/MuteButton';
import type { DetectedFace } from './useFrameLoop';

interface CameraViewportProps {
  cameraRef: Ref<CameraHandle>;
  isActive: boolean;
  /** When false the viewport takes no space, and the camera still captures. */
  isVisible: boolean;
  /** Unmounts the camera, so that clearing it starts a new session. */
  hasFailed?: boolean;
  onError(error: Error): void;
  face?: DetectedFace | null;
  isFaceReady?: boolean;
  /** Drawn over the image, such as a `CameraHeader`. */
  children?: ReactNode;
}

export function CameraViewport({
  cameraRef,
  isActive,
  isVisible,
  hasFailed = false,
  onError,
  face,
  isFaceReady = false,
  children,
}: CameraViewportProps): ReactElement {
  const { CameraView } = useDevice().camera;
  const [size, setSize] = useState<Size | null>(null);
  const box =
    face && size && convertToPreviewBox(face.box, face.frameSize, size);
  // Each answer renders this component, and must not render the native camera.
  const cameraView = useMemo(
    () => (
      <CameraView
        ref={cameraRef}
        isActive={isActive}
        isPreviewVisible={isVisible}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    ),
    [CameraView, cameraRef, isActive, isVisible, onError],
  );
  return (
    <View
      style={isVisible ? styles.visible : styles.hidden}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {hasFailed ? (
        <View style={styles.placeholder}>
          <Icon
            name="camera-off-outline"
            size={64}
            color={cameraColors.foreground}
          />
        </View>
      ) : (
        cameraView
      )}
      {isVisible && box && (
        <View
          style={[
            styles.faceOutline,
            isFaceReady && styles.readyOutline,
            {
              left: box.x - spacing.md,
              top: box.y - spacing.lg,
              width: box.width + 2 * spacing.md,
              height: box.height + 2 * spacing.lg,
            },
          ]}
        />
      )}
      {isVisible && children}
    </View>
  );
}

interface CameraHeaderProps {
  title: string;
  onExit(): void;
}

export function CameraHeader({
  title,
  onExit,
}: CameraHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <StatusBar barStyle="light-content" />
      <View style={styles.pill}>
        <IconButton
          icon="close"
          label={t('close')}
          color={cameraColors.foreground}
          onPress={onExit}
        />
      </View>
      <View style={[styles.pill, styles.title]}>
        <AppText
          role="heading"
          variant="heading"
          align="center"
          maxFontSizeMultiplier={1.3}
          color={cameraColors.foreground}
        >
          {title}
        </AppText>
      </View>
      <View style={styles.pill}>
        <MuteButton color={cameraColors.foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  visible: {
    flex: 1,
    // The panel's rounded corners overlap the image.
    marginBottom: -radius.sheet,
    overflow: 'hidden',
    backgroundColor: cameraColors.background,
  },
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0 },
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  faceOutline: {
    position: 'absolute',
    borderWidth: 4,
    borderColor: cameraColors.notReady,
    borderRadius: radius.sheet,
    pointerEvents: 'none',
  },
  readyOutline: { borderColor: cameraColors.ready },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  pill: { borderRadius: radius.full, backgroundColor: cameraColors.scrim },
  title: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
