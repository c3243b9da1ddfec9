import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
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
import {useServices} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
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

/** `failure.detail` is a currency code, or technical English that is shared with a developer and never shown. */
export function FailureCard({title, subtitle, failure, children}) {
  const {t} = useTranslation();
  const {share} = useServices();
  const {reason, detail} = failure;
  const isShareable = Boolean(detail) && reason !== 'unsupported_currency';
  const sharing = useAction(() =>
    share.shareText({title, message: [title, subtitle, detail].join('\n')}),
  );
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
      <Text>
        {t(`channels.failures.reasons.${reason}`, {currency: detail})}
      </Text>
      {isShareable && (
        <Button
          isCompact
          variant="outline"
          icon="share-variant-outline"
          label={t('channels.failures.shareDetails')}
          onPress={sharing.run}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: 8},
  card: {marginTop: CARD_GAP},
});
