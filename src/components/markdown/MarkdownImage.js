import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isSafeImage } from '../../utils/markdownLinks.js';
import Notice from '../common/Notice.js';

const PLACEHOLDER_SIZE = { width: 320, height: 120 };

export default function MarkdownImage({ url, description }) {
  const [{ width, height }, setSize] = useState(PLACEHOLDER_SIZE);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed || !isSafeImage(url)) {
    const message = description ? `Image not available: ${description}` : 'Image not available';
    return <Notice icon="image-outline" message={message} />;
  }
  return (
    <Image
      accessible
      accessibilityLabel={description || 'Image'}
      source={url}
      contentFit="contain"
      onLoad={({ source }) => setSize(source)}
      onError={() => setHasFailed(true)}
      style={[styles.image, { maxWidth: width, aspectRatio: width / height }]}
    />
  );
}

const styles = StyleSheet.create({ image: { width: '100%', borderRadius: 6 } });
