import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, Icon, Row, Text, Touchable} from '../../components';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {CARD_GAP, createThemedStyles, GUTTER} from '../../theme';
import {ShareSelectionSheet} from './ShareSelectionSheet';
import {useBulkActions} from './useBulkActions';

/** Takes the tab bar's place while orders are being selected. */
export const SelectionBar = observer(function SelectionBar({selection}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const [isSharing, setIsSharing] = useState(false);
  const {
    openCount: count,
    nextStatus,
    advancing,
    cancelling,
  } = useBulkActions(selection);

  function getAdvanceLabel() {
    if (nextStatus) {
      return t('orders.bulk.advanceTo', {
        count,
        status: t(`common.statuses.${nextStatus}`),
      });
    }
    return count > 0
      ? t('orders.bulk.advance', {count})
      : t('orders.bulk.advanceNone');
  }

  return (
    <Row
      gap={6}
      style={[styles.bar, {paddingBottom: Math.max(bottom, CARD_GAP)}]}>
      <BarButton
        icon="share-variant-outline"
        label={t('common.share')}
        color="text"
        isDisabled={selection.orders.length === 0}
        onPress={() => setIsSharing(true)}
      />
      <BarButton
        icon="close-circle-outline"
        label={
          count > 0
            ? t('orders.bulk.cancel', {count})
            : t('orders.swipe.cancelled')
        }
        color="danger"
        isDisabled={count === 0}
        onPress={() => cancelling.run()}
      />
      <Button
        isFlexible
        icon={isNarrow ? undefined : 'arrow-right-circle-outline'}
        label={getAdvanceLabel()}
        isDisabled={count === 0}
        isLoading={advancing.isRunning}
        onPress={advancing.run}
      />
      {isSharing && (
        <ShareSelectionSheet
          orders={selection.orders}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Row>
  );
});

function BarButton({icon, label, color, isDisabled, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}>
      <Icon name={icon} color={isDisabled ? 'controlBorder' : color} />
      <Text
        variant="caption"
        weight="semibold"
        color={isDisabled ? 'textMuted' : color}
        maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    paddingLeft: 10,
    paddingRight: GUTTER,
    paddingTop: CARD_GAP,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 56,
    minHeight: 52,
    paddingHorizontal: 6,
  },
}));
