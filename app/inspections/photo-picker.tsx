import { ActivityIndicator, View } from "react-native";

import { MediaImage } from "@/components/media-image";
import { Icon, IconButton, Row, Touchable } from "@/components/ui";
import { usePhotoCapture } from "@/components/use-photo-capture";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import type { PhotoSource } from "@/lib/photos";

const MAX_PHOTO_COUNT = 10;
const TILE_SIZE = 72;

interface PhotoPickerProps {
  uris: string[];
  onChange: (uris: string[]) => void;
}

export function PhotoPicker({ uris, onChange }: PhotoPickerProps) {
  const styles = useStyles();
  const { capturePhoto, isProcessing } = usePhotoCapture();

  async function addPhoto(source: PhotoSource) {
    const uri = await capturePhoto(source);
    if (uri) onChange([...uris, uri]);
  }

  return (
    <Row wrap align="flex-start">
      {uris.map((uri, index) => (
        <View key={uri} style={styles.photo}>
          <MediaImage uri={uri} label={`Photo ${index + 1}`} />
          <IconButton
            icon="trash-can-outline"
            label={`Remove photo ${index + 1}`}
            onPress={() => onChange(uris.filter((other) => other !== uri))}
          />
        </View>
      ))}
      {isProcessing && <ActivityIndicator aria-label="Preparing photo" style={styles.tile} />}
      {!isProcessing && uris.length < MAX_PHOTO_COUNT && (
        <>
          <Touchable label="Take a photo" onPress={() => addPhoto("camera")} style={styles.tile}>
            <Icon name="camera-plus-outline" size={24} />
          </Touchable>
          <Touchable label="Choose a photo" onPress={() => addPhoto("library")} style={styles.tile}>
            <Icon name="image-plus-outline" size={24} />
          </Touchable>
        </>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: { alignItems: "center", marginBottom: -spacing.sm },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.placeholder,
    borderRadius: radii.input,
  },
}));
