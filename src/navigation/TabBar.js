import {observer} from 'mobx-react-lite';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, SpringInView, Text, Touchable} from '../components';
import {useBusinessStore, useServices} from '../hooks/stores';
import {useStableCallback} from '../hooks/useStableCallback';
import {createThemedStyles} from '../theme';

const TAB_ICONS = {
  Dashboard: 'chart-box',
  Orders: 'clipboard-text',
  Sell: 'storefront',
  Products: 'tag',
  Menu: 'view-grid',
};
const MAX_BADGE_COUNT = 99;

export function TabBar({state, descriptors, navigation, insets}) {
  const styles = useStyles();
  const {haptics} = useServices();

  const selectTab = useStableCallback(name => {
    haptics.trigger('selection');
    navigation.emit({
      type: 'tabPress',
      target: state.routes.find(route => route.name === name).key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  });

  const {tabBarStyle} = descriptors[state.routes[state.index].key].options;
  if (tabBarStyle?.display === 'none') {
    return null;
  }
  return (
    <View
      role="tablist"
      style={[styles.bar, {paddingBottom: Math.max(insets.bottom - 8, 6)}]}>
      {state.routes.map(({name}, index) => (
        <Tab
          key={name}
          name={name}
          isSelected={index === state.index}
          onSelect={selectTab}
        />
      ))}
    </View>
  );
}

const Tab = memo(function Tab({name, isSelected, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={styles.tab}>
      <View style={styles.iconFrame}>
        {isSelected && <SpringInView style={styles.highlight} />}
        <Icon
          name={TAB_ICONS[name] + (isSelected ? '' : '-outline')}
          size={24}
          color={isSelected ? 'accent' : 'textMuted'}
        />
        {name === 'Orders' && <NewOrderBadge />}
      </View>
      <Text
        variant="micro"
        weight={isSelected ? 'semibold' : 'regular'}
        color={isSelected ? 'link' : 'textMuted'}
        maxFontSizeMultiplier={1.15}
        numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
});

const NewOrderBadge = observer(function NewOrderBadge() {
  const styles = useStyles();
  const newOrderCount = useBusinessStore().orders.openCounts.new;
  return newOrderCount > 0 ? (
    <View style={styles.badge}>
      <Text
        variant="micro"
        weight="bold"
        color="onDanger"
        align="center"
        allowFontScaling={false}>
        {newOrderCount > MAX_BADGE_COUNT
          ? `${MAX_BADGE_COUNT}+`
          : newOrderCount}
      </Text>
    </View>
  ) : null;
});

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, alignItems: 'center', gap: 3, paddingTop: 7},
  iconFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 32,
  },
  highlight: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: 12,
    backgroundColor: colors.tonalBackground,
  },
  badge: {
    position: 'absolute',
    top: -3,
    left: 33,
    minWidth: 22,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
}));
