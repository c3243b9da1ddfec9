import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Card,
  Column,
  EmptyState,
  Footnote,
  IconTile,
  ResourceView,
  Row,
  Text,
  useBottomInset,
  useRefreshControl,
} from '../../components';
import {CARD_GAP, GUTTER} from '../../theme';

/** Lists `failures` from `resource` under `note`. `listProps` are FlashList's. */
export const FailureList = observer(function FailureList({
  resource,
  failures,
  note,
  ...listProps
}) {
  const {t} = useTranslation();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(() => resource.load());
  return (
    <FlashList
      data={failures}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: GUTTER + bottomInset,
      }}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <ResourceView resource={resource}>
          {() =>
            failures.length > 0 ? (
              <Footnote>{note}</Footnote>
            ) : (
              <EmptyState
                icon="check"
                tone="green"
                title={t('channels.failures.emptyTitle')}
                message={t('channels.failures.emptyMessage')}
              />
            )
          }
        </ResourceView>
      }
      {...listProps}
    />
  );
});

/** `detail` is the server's technical English, for the site's developer or for support. */
export function FailureCard({title, subtitle, reason, detail, children}) {
  return (
    <Card padding={14} gap={CARD_GAP} style={styles.card}>
      <Row gap={12}>
        <IconTile icon="alert-circle-outline" tone="red" />
        <Column isFlexible gap={2}>
          <Text role="heading" weight="semibold">
            {title}
          </Text>
          <Text variant="small" color="textMuted">
            {subtitle}
          </Text>
        </Column>
      </Row>
      <Column gap={4}>
        <Text>{reason}</Text>
        {detail ? (
          <Text selectable variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: 8},
  card: {marginTop: CARD_GAP},
});
