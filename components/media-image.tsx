import { Image, type ImageContentFit, type ImageSource } from "expo-image";
import { useMemo, useState } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { radii } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { getMediaSource } from "@/lib/media";

import { ImageViewer } from "./image-viewer";
import { Icon, Touchable } from "./ui";

interface MediaImageProps {
  /** A stored image. */
  mediaKey?: string;
  /** A local image that is not uploaded yet. It takes precedence over `mediaKey`. */
  uri?: string;
  /** What the image shows, such as "Check-out photo 1". */
  label: string;
  contentFit?: ImageContentFit;
  /** Keeps the image out of the disk cache, as an ID photo requires. */
  isSensitive?: boolean;
  /** The default is a 72-point square. */
  style?: StyleProp<ViewStyle>;
}

/** A thumbnail that opens full screen. After a failed download, a tap loads it again. */
export function MediaImage(props: MediaImageProps) {
  const { mediaKey, uri, label, contentFit = "cover", isSensitive, style } = props;
  const cachePolicy = isSensitive ? "none" : "disk";
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const source = useMemo<ImageSource>(
    () => (!uri && mediaKey ? getMediaSource(mediaKey) : { uri }),
    [mediaKey, uri],
  );
  const [failedSource, setFailedSource] = useState<ImageSource | null>(null);

  if (failedSource === source) {
    return (
      <Touchable
        label={`${label} didn’t load. Retry`}
        onPress={() => setFailedSource(null)}
        style={[styles.frame, style]}
      >
        <Icon name="image-refresh-outline" color="muted" />
      </Touchable>
    );
  }
  return (
    <>
      <Touchable label={label} onPress={() => setIsViewerOpen(true)} style={[styles.frame, style]}>
        <Image
          source={source}
          cachePolicy={cachePolicy}
          contentFit={contentFit}
          onError={() => setFailedSource(source)}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isViewerOpen && (
        <ImageViewer
          source={source}
          cachePolicy={cachePolicy}
          label={label}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.input,
    backgroundColor: colors.mutedTint,
  },
}));
