import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useAdapters } from '../../services/AdaptersContext';
import type { Rotation } from '../../services/ImageResizer';

interface RotatedImageProps {
  uri: string;
  rotation: Rotation;
}

/** Fits a local image, after rotation, inside its parent. */
export function RotatedImage({ uri, rotation }: RotatedImageProps) {
  const { fileSystem } = useAdapters();
  const [displayUri, setDisplayUri] = useState<string | null>(null);
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const size =
    rotation % 180 === 0 ? { width, height } : { width: height, height: width };

  useEffect(() => {
    fileSystem
      .getDisplayUri(uri)
      .then(setDisplayUri, () => setDisplayUri(null));
  }, [fileSystem, uri]);

  return (
    <View
      aria-hidden
      style={styles.container}
      onLayout={event => setLayout(event.nativeEvent.layout)}
    >
      {displayUri !== null && (
        <Image
          source={{ uri: displayUri }}
          resizeMode="contain"
          style={[
            styles.image,
            size,
            { transform: [{ rotate: `${rotation}deg` }] },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute' },
});
