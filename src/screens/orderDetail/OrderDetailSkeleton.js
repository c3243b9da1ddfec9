import {StyleSheet} from 'react-native';
import {Card, Column, Row, Skeleton, SkeletonBlock} from '../../components';
import {CARD_GAP, radii} from '../../theme';

export function OrderDetailSkeleton() {
  return (
    <Skeleton style={styles.cards}>
      <Card gap={14}>
        <Row justify="space-between">
          <SkeletonBlock width="50%" height={22} />
          <SkeletonBlock width={72} height={22} />
        </Row>
        <SkeletonBlock width="65%" height={12} />
        <SkeletonBlock height={24} radius={12} />
        <SkeletonBlock height={52} radius={radii.button} />
      </Card>
      <Card gap={14}>
        <RowSkeleton tileRadius={22} />
        <SkeletonBlock width="85%" height={12} />
      </Card>
      <Card gap={14}>
        <SkeletonBlock width={72} height={16} />
        <RowSkeleton tileRadius={radii.field} />
        <RowSkeleton tileRadius={radii.field} />
      </Card>
    </Skeleton>
  );
}

function RowSkeleton({tileRadius}) {
  return (
    <Row gap={12}>
      <SkeletonBlock width={44} height={44} radius={tileRadius} />
      <Column isFlexible gap={8}>
        <SkeletonBlock width="62%" />
        <SkeletonBlock width="40%" height={12} />
      </Column>
      <SkeletonBlock width={64} />
    </Row>
  );
}

const styles = StyleSheet.create({
  cards: {gap: CARD_GAP},
});
