import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, radii, useTheme} from '../theme';
import {IconButton} from './Button';
import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A centred title. `left` defaults to the back button; a tab's screen passes null or its own. */
export function Header({title, subtitle, left = <BackButton />, right}) {
  const [leftWidth, setLeftWidth] = useState(left ? MIN_TOUCH_SIZE : 0);
  const [rightWidth, setRightWidth] = useState(right ? MIN_TOUCH_SIZE : 0);
  const sideWidth = Math.max(leftWidth, rightWidth, MIN_TOUCH_SIZE);
  return (
    <Row gap={0} style={styles.header}>
      <Row
        gap={0}
        onLayout={({nativeEvent}) => setLeftWidth(nativeEvent.layout.width)}>
        {left}
      </Row>
      <View style={[styles.spacer, {width: sideWidth - leftWidth}]} />
      <Column style={styles.titles}>
        <Text
          role="heading"
          variant="headline"
          align="center"
          numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <View style={[styles.spacer, {width: sideWidth - rightWidth}]} />
      <Row
        gap={0}
        onLayout={({nativeEvent}) => setRightWidth(nativeEvent.layout.width)}>
        {right}
      </Row>
    </Row>
  );
}

function BackButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      size={30}
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}

/** The blue plus at the right of a list's header. */
export function AddButton({label, onPress}) {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.addTarget}>
      <View
        style={[styles.addShape, {backgroundColor: colors.buttonBackground}]}>
        <Icon name="plus" color="onButton" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 52, paddingHorizontal: 8, paddingVertical: 4},
  titles: {flexGrow: 1, flexShrink: 1, paddingHorizontal: 4},
  // The spacers even out the two sides to centre the title, and shrink before the title does.
  spacer: {flexShrink: 100_000},
  addTarget: {padding: 4, marginRight: 4},
  addShape: {padding: 7, borderRadius: radii.field},
});
