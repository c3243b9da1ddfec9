import {StyleSheet} from 'react-native';
import {Card, Column, Row, Skeleton, SkeletonBlock} from '../../components';
import {CARD_GAP, radii} from '../../theme';

export function ChannelsSkeleton() {
  return (
    <Skeleton style={styles.cards}>
      <ChannelCardSkeleton hasAction />
      <ChannelCardSkeleton hasAction />
      <ChannelCardSkeleton />
    </Skeleton>
  );
}

function ChannelCardSkeleton({hasAction}) {
  return (
    <Card padding={14} gap={14}>
      <Row gap={12}>
        <SkeletonBlock width={40} height={40} radius={radii.field} />
        <Column isFlexible gap={8}>
          <SkeletonBlock width="45%" height={16} />
          <SkeletonBlock width="75%" height={12} />
        </Column>
        <SkeletonBlock width={84} height={22} />
      </Row>
      {hasAction && (
        <>
          <Column gap={8}>
            <SkeletonBlock height={12} />
            <SkeletonBlock width="70%" height={12} />
          </Column>
          <SkeletonBlock height={48} radius={radii.button} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: {gap: CARD_GAP},
});
