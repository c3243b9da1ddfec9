import {StyleSheet} from 'react-native';
import {Card, Divider, Row, Skeleton, SkeletonBlock} from '../../components';
import {CARD_GAP, radii} from '../../theme';

const BAR_HEIGHTS = [42, 28, 114, 58, 86, 148, 52, 106, 84, 84, 62, 38];

export function DashboardSkeleton({hasRevenueCard}) {
  return (
    <Skeleton style={styles.cards}>
      {hasRevenueCard && <RevenueCardSkeleton />}
      <Row gap={CARD_GAP}>
        {[styles.countCard, styles.averageCard].map((style, index) => (
          <Card key={index} padding={14} gap={9} style={style}>
            <SkeletonBlock width="72%" height={12} />
            <SkeletonBlock width="46%" height={21} />
          </Card>
        ))}
      </Row>
      <Card gap={16}>
        <SkeletonBlock width={120} height={16} />
        <Row gap={9} style={styles.bars}>
          {BAR_HEIGHTS.map((height, index) => (
            <SkeletonBlock
              key={index}
              height={height}
              radius={5}
              style={styles.bar}
            />
          ))}
        </Row>
        <Row justify="space-between">
          {Array.from({length: 6}, (_, index) => (
            <SkeletonBlock key={index} width={30} height={8} />
          ))}
        </Row>
      </Card>
    </Skeleton>
  );
}

function RevenueCardSkeleton() {
  return (
    <Card gap={12} style={styles.revenueCard}>
      <Row gap={10}>
        <Row isFlexible>
          <SkeletonBlock width={132} height={16} />
        </Row>
        <SkeletonBlock width={34} height={34} radius={11} />
        <SkeletonBlock width={34} height={34} radius={11} />
      </Row>
      <SkeletonBlock width={56} height={12} />
      <SkeletonBlock width="66%" height={36} radius={10} />
      <SkeletonBlock width="82%" height={16} />
      <Divider />
      {['50%', '42%'].map(width => (
        <Row key={width} justify="space-between">
          <SkeletonBlock width={width} />
          <SkeletonBlock width={62} />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: {gap: CARD_GAP},
  revenueCard: {paddingTop: 11, borderRadius: radii.hero},
  countCard: {flex: 1},
  averageCard: {flex: 1.4},
  bars: {alignItems: 'flex-end', height: 176},
  bar: {flex: 1},
});
