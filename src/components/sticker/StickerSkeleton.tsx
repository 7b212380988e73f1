import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PAGE_SIZE } from '../../utils/documents/page';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';

export function StickerSkeleton(): ReactElement {
  return (
    <Card accessible role="progressbar" aria-label="Loading" style={styles.card}>
      <Skeleton height={60} />
      <Skeleton height={36} width="60%" />
      <Skeleton height={100} />
      <Skeleton height={52} />
      <Skeleton height={36} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { aspectRatio: PAGE_SIZE.width / PAGE_SIZE.height, justifyContent: 'space-between' },
});
