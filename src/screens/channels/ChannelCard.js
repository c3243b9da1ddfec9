import {StyleSheet} from 'react-native';
import {Card, Column, Divider, Row, Text} from '../../components';
import {CARD_GAP} from '../../theme';
import {StateBadge} from './StateBadge';

// The horizontal padding of a `ListRow`, so that sections and rows align.
const PADDING = 14;

/** A card that starts with a name and a state. `children` are `CardSection`s, dividers and rows. */
export function ChannelCard({tile, title, subtitle, state, children}) {
  return (
    <Card padding={0}>
      <Row gap={12} style={styles.header}>
        {tile}
        <Row isFlexible gap={6} style={styles.summary}>
          <Column gap={2} style={styles.texts}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            <Text variant="small" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          </Column>
          <StateBadge state={state} />
        </Row>
      </Row>
      {children}
    </Card>
  );
}

export function CardSection({children}) {
  return (
    <Column gap={CARD_GAP} style={styles.section}>
      {children}
    </Column>
  );
}

export function CardDivider() {
  return (
    <Column style={styles.divider}>
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {padding: PADDING},
  summary: {flexWrap: 'wrap'},
  texts: {flexGrow: 1, flexShrink: 1},
  section: {paddingHorizontal: PADDING, paddingBottom: PADDING},
  divider: {paddingHorizontal: PADDING},
});
