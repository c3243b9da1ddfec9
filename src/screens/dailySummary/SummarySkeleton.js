import {StyleSheet} from 'react-native';
import {Card, Row, Skeleton, SkeletonBlock} from '../../components';
import {CARD_GAP, radii} from '../../theme';

const ROW_COUNTS = [4, 3];

export function SummarySkeleton() {
  return (
    <Skeleton style={styles.cards}>
      <Card gap={8} style={styles.takingsCard}>
        <SkeletonBlock width="50%" height={12} />
        <SkeletonBlock width="42%" height={24} />
      </Card>
      {ROW_COUNTS.map(rowCount => (
        <Card key={rowCount} padding={15} gap={8}>
          <SkeletonBlock width={130} height={16} />
          {Array.from({length: rowCount}, (_, index) => (
            <Row key={index} gap={10}>
              <SkeletonBlock width={28} height={28} radius={9} />
              <Row isFlexible>
                <SkeletonBlock width="45%" />
              </Row>
              <SkeletonBlock width={76} />
            </Row>
          ))}
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: {gap: CARD_GAP},
  takingsCard: {borderRadius: radii.hero},
});
